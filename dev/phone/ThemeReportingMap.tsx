import { useLayoutEffect } from 'react';

import type { MapViewProps } from '../../src/platform/mapView';
import { useTheme } from '../../src/styles/theme';
import { PreviewMap } from '../map/PreviewMap';

/**
 * Copies the app's theme to the document's `color-scheme`, which the system bars and dialogs follow.
 * The map is the only dependency that renders inside the app's theme provider.
 */
export function ThemeReportingMap(props: MapViewProps) {
  const { scheme } = useTheme();
  useLayoutEffect(() => {
    document.documentElement.style.colorScheme = scheme;
  }, [scheme]);
  return <PreviewMap {...props} />;
}
