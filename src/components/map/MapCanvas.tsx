import { useCallback, useMemo } from 'react';

import type { MapViewport } from '../../domain/mapModel';
import { useDependencies } from '../../hooks/useDependencies';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { MapViewProps } from '../../platform/mapView';
import { viewportChanged } from '../../store/browseSlice';
import { selectMapMarkers } from '../../store/markerSelectors';

type MapCanvasProps = Pick<
  MapViewProps,
  | 'ref'
  | 'initialCamera'
  | 'hasLoadTimedOut'
  | 'bottomInset'
  | 'onLoad'
  | 'onMarkerPress'
  | 'onPress'
  | 'onLongPress'
>;

/** Connects the platform's map to the store. */
export function MapCanvas(props: MapCanvasProps) {
  const { MapView } = useDependencies();
  const dispatch = useAppDispatch();
  const mapType = useAppSelector((state) => state.settings.preferences.mapType);
  const isOnline = useAppSelector((state) => state.connectivity.isOnline);
  const markers = useAppSelector(selectMapMarkers);
  const selectedId = useAppSelector((state) => state.browse.selectedId);
  const chosenArea = useAppSelector((state) => state.browse.chosenArea);
  const position = useAppSelector((state) => state.location.position);
  const outlines = useAppSelector((state) => state.catalog.outlines);
  const towns = useAppSelector((state) => state.catalog.towns);
  const basemap = useMemo(() => outlines && { outlines, towns }, [outlines, towns]);
  const handleViewportChange = useCallback(
    (viewport: MapViewport) => dispatch(viewportChanged(viewport)),
    [dispatch],
  );

  return (
    <MapView
      {...props}
      mapType={mapType}
      isOnline={isOnline}
      basemap={basemap}
      markers={markers}
      selectedId={selectedId}
      position={position}
      areaCenter={chosenArea}
      onViewportChange={handleViewportChange}
    />
  );
}
