import { useEffect, type ReactNode } from 'react';

import { useDeviceState } from '../../hooks/useDeviceState';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { loadGeography, startApp } from '../../store/startup';
import { ImportScreen } from './ImportScreen';
import { LaunchScreen } from './LaunchScreen';
import { StartupFailureScreen } from './StartupFailureScreen';

/** Starts the app, and renders `children` once the sites are loaded. */
export function StartupGate({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  const startup = useAppSelector((state) => state.startup);
  const isReady = startup.status === 'ready';
  useDeviceState();

  useEffect(() => {
    void dispatch(startApp());
  }, [dispatch]);

  useEffect(() => {
    if (isReady) void dispatch(loadGeography());
  }, [dispatch, isReady]);

  switch (startup.status) {
    case 'launching':
      return <LaunchScreen />;
    case 'importing':
      return <ImportScreen step={startup.step} isUpdate={startup.isUpdate} />;
    case 'failed':
      return <StartupFailureScreen failure={startup.failure} hasPreviousSites={startup.hasPreviousSites} />;
    case 'ready':
      return children;
  }
}
