import { useCallback, useEffect, useState } from 'react';

import type { MapType } from '../domain/preferences';

const OFFLINE_TIMEOUT_MS = 2000;
const ONLINE_TIMEOUT_MS = 10_000;

/**
 * Detects a base map that never loads, as Google's does on an offline first launch. The chosen type is
 * tried again when the connection returns or the type changes. The provider reports its load only once,
 * and only while the map is visible, so the timeout applies at no other time.
 */
export function useMapLoadTimeout(isOnline: boolean, mapType: MapType, isVisible: boolean) {
  const [hasLoaded, setHasLoaded] = useState(false);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  const [previous, setPrevious] = useState({ isOnline, mapType });
  if (isOnline !== previous.isOnline || mapType !== previous.mapType) {
    setPrevious({ isOnline, mapType });
    if (isOnline) setHasTimedOut(false);
  }

  useEffect(() => {
    if (hasLoaded || hasTimedOut || !isVisible) return;
    const timeout = setTimeout(() => setHasTimedOut(true), isOnline ? ONLINE_TIMEOUT_MS : OFFLINE_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [hasLoaded, hasTimedOut, isOnline, isVisible]);

  const handleLoad = useCallback(() => setHasLoaded(true), []);
  const retryLoad = useCallback(() => setHasTimedOut(false), []);
  return { hasTimedOut, handleLoad, retryLoad };
}
