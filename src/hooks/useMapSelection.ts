import { useState } from 'react';

import { createPointArea } from '../domain/chosenArea';
import type { Coordinate } from '../domain/geo';
import type { MapMarker } from '../domain/mapModel';
import type { ChosenArea } from '../domain/position';
import type { SiteSummary } from '../domain/site';
import { selectSitesById } from '../store/browseSelectors';
import { areaChosen, pinSelected } from '../store/browseSlice';
import { selectSavedPlace } from '../store/favoriteSelectors';
import { selectClusterAction } from '../store/markerSelectors';
import type { MapCameraControls } from './useMapCamera';
import { useAppDispatch, useAppSelector, useAppStore } from './useStore';

/** What the user has picked on the map: a pin, a dropped pin, or a cluster whose sites share one point. */
export function useMapSelection(camera: MapCameraControls) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const selectedId = useAppSelector((state) => state.browse.selectedId);
  const selectedPlace = useAppSelector((state) =>
    selectedId === null
      ? undefined
      : (selectSitesById(state).get(selectedId) ?? selectSavedPlace(state, selectedId)),
  );
  const chosenArea = useAppSelector((state) => state.browse.chosenArea);
  const [droppedArea, setDroppedArea] = useState<ChosenArea | null>(null);
  const [chooser, setChooser] = useState<{ sites: readonly SiteSummary[]; isOpen: boolean }>({
    sites: [],
    isOpen: false,
  });

  function closeChooser() {
    setChooser((current) => ({ ...current, isOpen: false }));
  }

  function selectPin(id: string | null) {
    closeChooser();
    setDroppedArea(null);
    dispatch(pinSelected(id));
  }

  function dropPin(coordinate: Coordinate) {
    const area = createPointArea(coordinate);
    setDroppedArea(area);
    dispatch(areaChosen(area));
  }

  function pressMarker(marker: MapMarker) {
    if (marker.kind !== 'cluster') {
      selectPin(marker.id);
      camera.revealPin(marker);
      return;
    }
    const action = selectClusterAction(store.getState(), marker.key);
    if (action.kind === 'zoom') {
      selectPin(null);
      camera.expandCluster(action.coordinates, action.minZoom);
    } else {
      setChooser({ sites: action.sites, isOpen: action.sites.length > 0 });
    }
  }

  return {
    selectedPin: selectedId !== null && selectedPlace ? { id: selectedId, place: selectedPlace } : null,
    /** The dropped pin's card closes when its area is removed or replaced. */
    droppedPin: droppedArea === chosenArea ? droppedArea : null,
    chooser,
    closeChooser,
    selectPin,
    dropPin,
    pressMarker,
  };
}
