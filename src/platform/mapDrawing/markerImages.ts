import type { ImageRequireSource } from 'react-native';

import areaDark from '../../assets/images/pins/area-dark.png';
import areaLight from '../../assets/images/pins/area-light.png';
import favoriteDark from '../../assets/images/pins/favorite-dark.png';
import favoriteLight from '../../assets/images/pins/favorite-light.png';
import favoriteSelectedDark from '../../assets/images/pins/favorite-selected-dark.png';
import favoriteSelectedLight from '../../assets/images/pins/favorite-selected-light.png';
import positionDark from '../../assets/images/pins/position-dark.png';
import positionLight from '../../assets/images/pins/position-light.png';
import siteDark from '../../assets/images/pins/site-dark.png';
import siteLight from '../../assets/images/pins/site-light.png';
import siteSelectedDark from '../../assets/images/pins/site-selected-dark.png';
import siteSelectedLight from '../../assets/images/pins/site-selected-light.png';
import waypointDark from '../../assets/images/pins/waypoint-dark.png';
import waypointLight from '../../assets/images/pins/waypoint-light.png';
import waypointSelectedDark from '../../assets/images/pins/waypoint-selected-dark.png';
import waypointSelectedLight from '../../assets/images/pins/waypoint-selected-light.png';
import type { PinMarker } from '../../domain/mapModel';
import type { ColorScheme } from '../../styles/theme';

type MarkerImageName = PinMarker['kind'] | `${PinMarker['kind']}Selected` | 'area' | 'position';

/** `scripts/buildPinImages.ts` generates the files. */
export const MARKER_IMAGES: Record<ColorScheme, Record<MarkerImageName, ImageRequireSource>> = {
  light: {
    area: areaLight,
    favorite: favoriteLight,
    favoriteSelected: favoriteSelectedLight,
    position: positionLight,
    site: siteLight,
    siteSelected: siteSelectedLight,
    waypoint: waypointLight,
    waypointSelected: waypointSelectedLight,
  },
  dark: {
    area: areaDark,
    favorite: favoriteDark,
    favoriteSelected: favoriteSelectedDark,
    position: positionDark,
    site: siteDark,
    siteSelected: siteSelectedDark,
    waypoint: waypointDark,
    waypointSelected: waypointSelectedDark,
  },
};
