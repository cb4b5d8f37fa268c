import type { Landscape, Site } from '../../src/domain/site';

const WATERSIDE_NAME = /\b(?:lakes?|reservoir|river|pond|bay|beach|island|cove|landing|inlet)\b/i;
const DESERT_STATES = new Set(['AZ', 'NM', 'NV', 'UT', 'CA', 'TX']);
const PLAINS_STATES = new Set(['KS', 'ND', 'NE', 'OK', 'SD', 'SK', 'IA']);
const SAGEBRUSH_STATES = new Set(['CO', 'ID', 'MT', 'OR', 'WA', 'WY']);

/** Approximates the elevation of subalpine forest, which falls by about 280 ft a degree of latitude. */
function getAlpineElevationFt(lat: number): number {
  return Math.max(3000, 9300 - (lat - 37) * 280);
}

/** Chooses the header drawing. The result is decorative and is never shown as a fact. */
export function chooseLandscape(
  site: Pick<Site, 'name' | 'lat' | 'lon' | 'state' | 'elevationFt' | 'landType' | 'accessMode'>,
  setting: { areaName: string | null; isWaterside: boolean },
): Landscape {
  const { name, lat, lon, state, elevationFt, landType, accessMode } = site;
  if (elevationFt !== null && elevationFt >= getAlpineElevationFt(lat)) return 'alpine';
  if (setting.isWaterside || accessMode === 'boat' || WATERSIDE_NAME.test(name)) return 'waterside';
  if (setting.areaName?.includes('Grassland')) return 'prairie';
  if (landType === 'USFS')
    return ['AZ', 'NM', 'NV'].includes(state) && (elevationFt ?? Infinity) < 5500 ? 'desert' : 'forest';
  const isWestOfSierraAndCascades = lon < -121;
  if (isWestOfSierraAndCascades) return 'forest';
  if (DESERT_STATES.has(state) && lon < -100) return 'desert';
  return PLAINS_STATES.has(state) || (landType === 'BLM' && SAGEBRUSH_STATES.has(state))
    ? 'prairie'
    : 'forest';
}
