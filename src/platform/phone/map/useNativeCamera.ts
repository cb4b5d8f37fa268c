import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type MapView from 'react-native-maps';
import type { Details, Region } from 'react-native-maps';

import type { MapCamera } from '../../../domain/mapModel';
import type { MapViewProps } from '../../mapView';
import {
  areCamerasClose,
  getCenterOffset,
  getMapPadding,
  getViewport,
  toMapCamera,
  toNativeCamera,
  type MapSize,
} from './mapGeometry';

const ANIMATION_MS = 400;

type MapCameraOptions = Pick<MapViewProps, 'ref' | 'initialCamera' | 'bottomInset' | 'onViewportChange'> & {
  isReady: boolean;
};

/** Translates between the app's camera, which refers to the whole view, and the padded native camera. */
export function useNativeCamera({
  ref,
  initialCamera,
  bottomInset,
  onViewportChange,
  isReady,
}: MapCameraOptions) {
  const mapRef = useRef<MapView>(null);
  /** The target of the running animation. */
  const animationTargetRef = useRef<MapCamera>(null);
  const [camera, setCamera] = useState(initialCamera);
  const [size, setSize] = useState<MapSize | null>(null);

  // Android can lose a padding that is set before the map is ready and laid out.
  const mapPadding = useMemo(
    () => getMapPadding(isReady ? bottomInset : 0, size?.height ?? 0),
    [isReady, bottomInset, size],
  );
  const centerOffset = getCenterOffset(mapPadding);

  // The viewport derives from the layout, so it does not depend on the native map loading.
  const viewport = useMemo(() => size && getViewport(camera, size), [camera, size]);
  const reportViewport = useEffectEvent(onViewportChange);
  useEffect(() => {
    if (viewport) reportViewport(viewport);
  }, [viewport]);

  const moveNativeCamera = (target: MapCamera, isAnimated: boolean) => {
    const nativeCamera = toNativeCamera(target, centerOffset);
    if (isAnimated) mapRef.current?.animateCamera(nativeCamera, { duration: ANIMATION_MS });
    else mapRef.current?.setCamera(nativeCamera);
  };

  useImperativeHandle(ref, () => ({
    moveCamera(target, isAnimated) {
      const willAnimate = isAnimated && isReady;
      animationTargetRef.current = willAnimate && !areCamerasClose(target, camera) ? target : null;
      if (!willAnimate) setCamera(target);
      // The native map drops commands until it is ready. `restoreCamera` then applies the target.
      if (isReady) moveNativeCamera(target, willAnimate);
    },
  }));

  const restoreCamera = () => {
    moveNativeCamera(animationTargetRef.current ?? camera, animationTargetRef.current !== null);
  };
  const restoreCameraInEffect = useEffectEvent(restoreCamera);
  useEffect(() => {
    if (isReady) restoreCameraInEffect();
  }, [isReady, centerOffset]);

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
  };

  const handleRegionChangeComplete = (region: Region, { isGesture }: Details) => {
    if (!isReady || size === null) return;
    const restingCamera = toMapCamera(region, size.width, centerOffset);
    const target = animationTargetRef.current;
    animationTargetRef.current = null;
    // On Android a change of padding cancels the running animation, so an unfinished one is started once more.
    if (target && !isGesture && !areCamerasClose(target, restingCamera)) moveNativeCamera(target, true);
    if (!areCamerasClose(camera, restingCamera)) setCamera(restingCamera);
  };

  return { mapRef, camera, viewport, mapPadding, restoreCamera, handleLayout, handleRegionChangeComplete };
}
