import { memo } from 'react';
import { View } from 'react-native';

import { formatDate } from '../../domain/dates';
import type { SavedPlace } from '../../domain/savedPlace';
import { useFormattedDistance } from '../../hooks/useFormattedDistance';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectSitesById } from '../../store/browseSelectors';
import { removePlace } from '../../store/favoritePersistence';
import { selectIsNoteUnsaved, selectNote, selectSavedPlace } from '../../store/favoriteSelectors';
import { radii, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { Text } from '../common/Text';
import { SiteOverview } from '../sites/SiteOverview';
import { PlaceOverview } from './PlaceOverview';
import { SwipeToRemove } from './SwipeToRemove';

interface FavoriteRowProps {
  id: string;
  onPress(id: string): void;
}

function PlaceCard({ id, place, onPress }: FavoriteRowProps & { place: SavedPlace }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const site = useAppSelector((state) => selectSitesById(state).get(id));
  const distance = useFormattedDistance(site ?? place);
  const isNoteUnsaved = useAppSelector((state) => selectIsNoteUnsaved(state, id));
  const note = useAppSelector((state) => (isNoteUnsaved ? selectNote(state, id) : place.note)).trim();

  return (
    <SwipeToRemove onPress={() => onPress(id)} onRemove={() => dispatch(removePlace(id))}>
      {site ? (
        <SiteOverview site={site} distance={distance} isFavorite />
      ) : (
        <PlaceOverview place={place} distance={distance} />
      )}
      {note !== '' && (
        <View style={styles.note}>
          <Text numberOfLines={4}>{note}</Text>
        </View>
      )}
      {isNoteUnsaved && (
        <Text variant="captionStrong" color="errorText">
          This note isn’t saved yet
        </Text>
      )}
      <Text variant="caption" color="textSecondary">
        Saved {formatDate(place.addedAt)}
      </Text>
    </SwipeToRemove>
  );
}

export const FavoriteRow = memo(function FavoriteRow(props: FavoriteRowProps) {
  const place = useAppSelector((state) => selectSavedPlace(state, props.id));
  return place && <PlaceCard {...props} place={place} />;
});

const useStyles = createThemedStyles(({ colors }) => ({
  note: {
    marginTop: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
}));
