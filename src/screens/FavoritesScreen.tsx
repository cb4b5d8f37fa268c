import { useCallback } from 'react';

import { ScreenHeader } from '../components/common/ScreenHeader';
import { EmptyFavorites } from '../components/favorites/EmptyFavorites';
import { FavoriteList } from '../components/favorites/FavoriteList';
import { FavoritesMenu } from '../components/favorites/FavoritesMenu';
import { ImportSheet } from '../components/favorites/ImportSheet';
import { useGpxImport } from '../hooks/useGpxImport';
import { useAppSelector } from '../hooks/useStore';
import { selectSavedPlaceIds } from '../store/favoriteSelectors';
import type { TabScreenProps } from './routes';

export function FavoritesScreen({ navigation }: TabScreenProps<'Favorites'>) {
  const placeIds = useAppSelector(selectSavedPlaceIds);
  const { isOpen, result, startImport, closeSheet } = useGpxImport();
  const openPlace = useCallback((id: string) => navigation.navigate('SiteDetail', { id }), [navigation]);

  return (
    <>
      <ScreenHeader title="Favorites" trailing={<FavoritesMenu onImport={startImport} />} />
      {placeIds.length === 0 ? (
        <EmptyFavorites onExplore={() => navigation.navigate('Map')} onImport={startImport} />
      ) : (
        <FavoriteList placeIds={placeIds} onPlacePress={openPlace} />
      )}
      <ImportSheet isOpen={isOpen} result={result} onClose={closeSheet} onRetry={startImport} />
    </>
  );
}
