import Star from 'lucide-react-native/icons/star';
import type { ComponentProps } from 'react';

import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { toggleFavorite } from '../../store/favoritePersistence';
import { selectSavedPlace } from '../../store/favoriteSelectors';
import { IconButton } from '../common/IconButton';

interface FavoriteButtonProps extends Pick<ComponentProps<typeof IconButton>, 'variant'> {
  /** Names a site, a favorite whose site is gone, or a custom waypoint. */
  id: string;
}

export function FavoriteButton({ id, variant }: FavoriteButtonProps) {
  const dispatch = useAppDispatch();
  const isSaved = useAppSelector((state) => selectSavedPlace(state, id) !== undefined);
  return (
    <IconButton
      icon={Star}
      label={isSaved ? 'Remove from favorites' : 'Add to favorites'}
      variant={variant}
      color={isSaved ? 'favorite' : 'text'}
      isFilled={isSaved}
      onPress={() => void dispatch(toggleFavorite(id))}
    />
  );
}
