import { StyleSheet, View } from 'react-native';

import type { Landscape } from '../../domain/site';
import { radii } from '../../styles/metrics';
import { LandscapeArt } from './LandscapeArt';

/** A round, 200 pt crop of a landscape, for empty and start-up states. */
export function LandscapeBadge({ landscape }: { landscape: Landscape }) {
  return (
    <View style={styles.badge}>
      <View style={styles.art}>
        <LandscapeArt landscape={landscape} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { width: 200, height: 200, borderRadius: radii.pill, overflow: 'hidden' },
  // The overhang crops the empty top of the sky.
  art: { position: 'absolute', top: -28, right: 0, bottom: 0, left: 0 },
});
