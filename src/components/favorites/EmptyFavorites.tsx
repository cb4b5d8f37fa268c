import FileDown from 'lucide-react-native/icons/file-down';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/metrics';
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
      <View style={styles.buttons}>
        <Button label="Explore the map" onPress={onExplore} />
        <Button label="Import a GPX file" icon={FileDown} variant="tonal" onPress={onImport} />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  buttons: { minWidth: 220, maxWidth: '100%', gap: spacing.sm, marginTop: spacing.sm },
});
