import { memo, useCallback, useLayoutEffect, useMemo, useRef } from 'react';

import type { Coordinate } from '../../domain/geo';
import type { PinMarker } from '../../domain/mapModel';
import { useTheme } from '../../styles/theme';
import type { MapViewProps } from '../mapView';
import { ClusterBubble, type ClusterBubbleProps } from './ClusterBubble';
import { MARKER_Z_INDEXES, type MarkerHost } from './markerHost';
import { MARKER_IMAGES } from './markerImages';
import { MARKER_SIZE, SELECTED_MARKER_SIZE } from './markerSizes';

const PIN_LABEL_SUFFIXES: Record<PinMarker['kind'], string> = {
  site: '',
  favorite: ', favorite',
  waypoint: ', your spot',
};
const POINT_LABELS = { position: 'Your location', area: 'Chosen area' };

interface HostedProps extends Coordinate {
  host: MarkerHost;
}

interface PressableProps extends HostedProps {
  markerKey: string;
  onPress(markerKey: string): void;
}

const Cluster = memo(function Cluster({
  host,
  markerKey,
  count,
  hasBorder,
  onPress,
  ...coordinate
}: PressableProps & ClusterBubbleProps) {
  const { scheme } = useTheme();
  return (
    <host.ViewMarker
      key={`${scheme}:${count}:${hasBorder}`}
      {...coordinate}
      anchorY={0.5}
      zIndex={MARKER_Z_INDEXES.cluster}
      label={`Cluster of ${count} sites`}
      onPress={() => onPress(markerKey)}
    >
      <ClusterBubble count={count} hasBorder={hasBorder} />
    </host.ViewMarker>
  );
});

type PinProps = PressableProps & Pick<PinMarker, 'kind' | 'name'> & { isSelected: boolean };

const Pin = memo(function Pin({ host, markerKey, kind, name, isSelected, onPress, ...coordinate }: PinProps) {
  const { scheme } = useTheme();
  return (
    <host.ImageMarker
      {...coordinate}
      image={MARKER_IMAGES[scheme][isSelected ? (`${kind}Selected` as const) : kind]}
      size={isSelected ? SELECTED_MARKER_SIZE : MARKER_SIZE}
      zIndex={MARKER_Z_INDEXES[isSelected ? 'selected' : kind]}
      label={`${name}${PIN_LABEL_SUFFIXES[kind]}`}
      onPress={() => onPress(markerKey)}
    />
  );
});

const Point = memo(function Point({
  host,
  kind,
  ...coordinate
}: HostedProps & { kind: 'position' | 'area' }) {
  const { scheme } = useTheme();
  return (
    <host.ImageMarker
      {...coordinate}
      image={MARKER_IMAGES[scheme][kind]}
      size={MARKER_SIZE}
      zIndex={MARKER_Z_INDEXES[kind]}
      label={POINT_LABELS[kind]}
    />
  );
});

type MarkerLayerProps = Pick<
  MapViewProps,
  'mapType' | 'markers' | 'selectedId' | 'position' | 'areaCenter' | 'onMarkerPress'
> & { host: MarkerHost };

/** Draws the clusters, the pins, the position and the chosen area. Only a marker whose values changed renders again. */
export function MarkerLayer({
  host,
  mapType,
  markers,
  selectedId,
  position,
  areaCenter,
  onMarkerPress,
}: MarkerLayerProps) {
  const latestRef = useRef({ markers, onMarkerPress });
  useLayoutEffect(() => {
    latestRef.current = { markers, onMarkerPress };
  });
  const handlePress = useCallback((markerKey: string) => {
    const marker = latestRef.current.markers.find(({ key }) => key === markerKey);
    if (marker) latestRef.current.onMarkerPress(marker);
  }, []);

  // The native map removes and adds again every marker whose position among its siblings changes.
  const sortedMarkers = useMemo(
    () => [...markers].sort((first, second) => (first.key < second.key ? -1 : 1)),
    [markers],
  );

  return (
    <>
      {areaCenter && <Point host={host} kind="area" lat={areaCenter.lat} lon={areaCenter.lon} />}
      {position && <Point host={host} kind="position" lat={position.lat} lon={position.lon} />}
      {sortedMarkers.map((marker) => {
        const props = { host, markerKey: marker.key, lat: marker.lat, lon: marker.lon, onPress: handlePress };
        return marker.kind === 'cluster' ? (
          <Cluster key={marker.key} {...props} count={marker.count} hasBorder={mapType !== 'roadmap'} />
        ) : (
          <Pin
            key={marker.key}
            {...props}
            kind={marker.kind}
            name={marker.name}
            isSelected={marker.id === selectedId}
          />
        );
      })}
    </>
  );
}
