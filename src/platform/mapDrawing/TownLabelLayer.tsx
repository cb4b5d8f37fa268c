import { memo, useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { MapViewport } from '../../domain/mapModel';
import type { Town } from '../../domain/town';
import {
  selectTownLabels,
  TOWN_DOT_SIZE,
  TOWN_LABEL_HEIGHT,
  type TownLabel as Label,
} from '../../domain/townLabels';
import { radii, spacing } from '../../styles/metrics';
import { typography } from '../../styles/typography';
import type { MapViewProps } from '../mapView';
import { MARKER_Z_INDEXES, type MarkerHost } from './markerHost';

const DOT_ANCHOR_Y = TOWN_DOT_SIZE / 2 / TOWN_LABEL_HEIGHT;

interface LabelAppearance {
  host: MarkerHost;
  color: string;
  /** Fills the box behind the name. */
  backgroundColor: string;
}

const TownLabel = memo(function TownLabel({
  host,
  name,
  isNameAbove,
  color,
  backgroundColor,
  ...coordinate
}: LabelAppearance & Omit<Label, 'key'>) {
  return (
    <host.ViewMarker
      key={`${color}:${backgroundColor}:${isNameAbove}`}
      {...coordinate}
      anchorY={isNameAbove ? 1 - DOT_ANCHOR_Y : DOT_ANCHOR_Y}
      zIndex={MARKER_Z_INDEXES.townLabel}
    >
      <View style={[styles.label, isNameAbove && styles.reversed]}>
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

interface TownLabelLayerProps extends LabelAppearance, Pick<MapViewProps, 'markers' | 'areaCenter'> {
  towns: readonly Town[];
  viewport: MapViewport;
}

export function TownLabelLayer({ towns, viewport, markers, areaCenter, ...appearance }: TownLabelLayerProps) {
  const labels = useMemo(
    () => selectTownLabels(towns, viewport, areaCenter ? [...markers, areaCenter] : markers),
    [towns, viewport, markers, areaCenter],
  );
  return labels.map(({ key, ...label }) => <TownLabel key={key} {...appearance} {...label} />);
}

const styles = StyleSheet.create({
  label: { height: TOWN_LABEL_HEIGHT, alignItems: 'center', justifyContent: 'space-between' },
  reversed: { flexDirection: 'column-reverse' },
  dot: { width: TOWN_DOT_SIZE, height: TOWN_DOT_SIZE, borderRadius: radii.pill },
  nameBox: { paddingHorizontal: spacing.xs, borderRadius: radii.tag },
});
