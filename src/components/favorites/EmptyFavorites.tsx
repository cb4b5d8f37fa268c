import FileDown from 'lucide-react-native/icons/file-down';

import { LandscapeBadge } from '../art/LandscapeBadge';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

interface EmptyFavoritesProps {
  onExplore(): void;
  onImport(): void;
}

export function EmptyFavorites({ onExplore, onImport }: EmptyFavoritesProps) {
  return (
    <EmptyState
      illustration={<LandscapeBadge landscape="forest" />}
      title="No favorites yet — tap the star on any site."
    >
      <Button label="Explore the map" onPress={onExplore} />
      <Button label="Import a GPX file" icon={FileDown} variant="tonal" onPress={onImport} />
    </EmptyState>
  );
}
