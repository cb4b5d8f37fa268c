import { StyleSheet, View } from 'react-native';

import type { Landscape } from '../../domain/site';
import { radii } from '../../styles/metrics';
import { LandscapeArt } from './LandscapeArt';

/** A round crop of a landscape, for empty and start-up states. It takes the height that their text leaves. */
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
  badge: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: 72,
    maxHeight: 200,
    aspectRatio: 1,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  // The overhang crops the empty top of the sky.
  art: { position: 'absolute', top: '-14%', right: 0, bottom: 0, left: 0 },
});
