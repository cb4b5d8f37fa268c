import type { MapStyleElement } from 'react-native-maps';

import { mapPalettes } from '../../../styles/mapPalettes';
import { themes, type ColorScheme, type Theme } from '../../../styles/theme';

function createRoadmapStyle({ scheme, colors }: Theme): MapStyleElement[] {
  const { countryBoundary, park, road, highway } = mapPalettes[scheme];
  const paint = (featureType: string, elementType: string, color: string) => ({
    featureType,
    elementType,
    stylers: [{ color }],
  });
  const hide = (featureType: string, elementType: string) => ({
    featureType,
    elementType,
    stylers: [{ visibility: 'off' }],
  });
  return [
    paint('all', 'geometry', colors.mapLand),
    paint('all', 'labels.text.fill', colors.textSecondary),
    paint('all', 'labels.text.stroke', colors.mapLand),
    paint('administrative', 'geometry.stroke', colors.mapBoundary),
    paint('administrative.country', 'geometry.stroke', countryBoundary),
    paint('poi.park', 'geometry', park),
    paint('road', 'geometry.fill', road),
    paint('road', 'geometry.stroke', colors.border),
    paint('road.highway', 'geometry.fill', highway),
    paint('water', 'geometry', colors.mapWater),
    hide('administrative.land_parcel', 'all'),
    hide('poi', 'labels.icon'),
    hide('poi.business', 'all'),
    hide('transit', 'all'),
  ];
}

export const ROADMAP_STYLES: Record<ColorScheme, MapStyleElement[]> = {
  light: createRoadmapStyle(themes.light),
  dark: createRoadmapStyle(themes.dark),
};
