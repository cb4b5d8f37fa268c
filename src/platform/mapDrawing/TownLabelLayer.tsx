import { memo, useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { Coordinate } from '../../domain/geo';
import type { MapViewport } from '../../domain/mapModel';
import type { Town } from '../../domain/town';
import { selectTownLabels, TOWN_DOT_SIZE, TOWN_LABEL_HEIGHT } from '../../domain/townLabels';
import { radii, spacing } from '../../styles/metrics';
import { typography } from '../../styles/typography';
import type { MapViewProps } from '../mapView';
import { MARKER_Z_INDEXES, type MarkerHost } from './markerHost';

interface LabelAppearance {
  host: MarkerHost;
  color: string;
  /** Fills the box behind the name. */
  backgroundColor: string;
}

const TownLabel = memo(function TownLabel({
  host,
  name,
  color,
  backgroundColor,
  ...coordinate
}: LabelAppearance & Coordinate & { name: string }) {
  return (
    <host.ViewMarker
      key={`${color}:${backgroundColor}`}
      {...coordinate}
      anchorY={TOWN_DOT_SIZE / 2 / TOWN_LABEL_HEIGHT}
      zIndex={MARKER_Z_INDEXES.townLabel}
    >
      <View style={styles.label}>
        <View style={[styles.dot, { backgroundColor: color }]} />
        <View style={[styles.nameBox, { backgroundColor }]}>
          <Text allowFontScaling={false} numberOfLines={1} style={[typography.captionStrong, { color }]}>
            {name}
          </Text>
        </View>
      </View>
    </host.ViewMarker>
  );
});

interface TownLabelLayerProps
  extends LabelAppearance, Pick<MapViewProps, 'markers' | 'position' | 'areaCenter'> {
  towns: readonly Town[];
  viewport: MapViewport;
}

export function TownLabelLayer({
  towns,
  viewport,
  markers,
  position,
  areaCenter,
  ...appearance
}: TownLabelLayerProps) {
  const labels = useMemo(
    () =>
      selectTownLabels(
        towns,
        viewport,
        [...markers, position, areaCenter].filter((point) => point !== null),
      ),
    [towns, viewport, markers, position, areaCenter],
  );
  return labels.map(({ key, ...label }) => <TownLabel key={key} {...appearance} {...label} />);
}

const styles = StyleSheet.create({
  label: { height: TOWN_LABEL_HEIGHT, alignItems: 'center', justifyContent: 'space-between' },
  dot: { width: TOWN_DOT_SIZE, height: TOWN_DOT_SIZE, borderRadius: radii.pill },
  nameBox: { paddingHorizontal: spacing.xs, borderRadius: radii.tag },
});
