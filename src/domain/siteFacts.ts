import { getCompassPoint, getDistanceMi, type Coordinate } from './geo';
import { ACCESS_LABELS } from './labels';
import type { Units } from './preferences';
import type { LteCarrier, Publisher, Site } from './site';
import { getStateName } from './states';
import { formatDistance, formatFeet, formatInteger, formatWholeDistance, METERS_PER_FOOT } from './units';

const PUBLISHERS_WITH_ARTICLE: readonly Publisher[] = [
  'Forest Service',
  'Bureau of Land Management',
  'National Park Service',
];

/** For example "11 mi E of Creede, Colorado". A town in another state follows the site's own state. */
export function formatTownBearing(
  { state, nearestTown: town }: Pick<Site, 'state' | 'nearestTown'>,
  units: Units,
): string {
  const stateName = getStateName(state);
  if (town === null) return stateName;
  const relation =
    town.distanceMi < 1 ? 'Near' : `${formatWholeDistance(town.distanceMi, units)} ${town.bearing} of`;
  return town.state === undefined
    ? `${relation} ${town.name}, ${stateName}`
    : `${stateName} · ${relation} ${town.name}, ${town.state}`;
}

/** For example "2.1 mi NE". The direction is omitted where the distance is too short to have one. */
export function formatOffset(from: Coordinate, to: Coordinate, units: Units): string {
  const distanceMi = getDistanceMi(from, to);
  return distanceMi < 0.05 ? 'Close by' : `${formatDistance(distanceMi, units)} ${getCompassPoint(from, to)}`;
}

export function formatFeeEvidence({
  feeEvidence,
  sources: [source],
}: Pick<Site, 'feeEvidence' | 'sources'>): string {
  if (feeEvidence === 'community' || source === undefined)
    return 'Reported free by OpenStreetMap contributors';
  const article = PUBLISHERS_WITH_ARTICLE.includes(source.publisher) ? 'the ' : '';
  return `No fee, according to ${article}${source.publisher}`;
}

export function formatSignalNote(carriers: readonly LteCarrier[] | null): string {
  return carriers?.length
    ? `Signal is carrier-reported: ${carriers.join(', ')}`
    : 'Signal is carrier-reported';
}

/** Returns the known facts only. */
export function listSiteFacts(site: Site, units: Units): { label: string; value: string }[] {
  const facts = [
    { label: 'Access', value: site.accessMode && ACCESS_LABELS[site.accessMode] },
    { label: 'Campsites', value: site.campsiteCount === null ? null : formatInteger(site.campsiteCount) },
    {
      label: 'Longest vehicle',
      value: site.maxVehicleLengthFt === null ? null : formatVehicleLength(site.maxVehicleLengthFt, units),
    },
    { label: 'Season', value: site.season },
    {
      label: 'Permit',
      value: site.permitRequired === null ? null : site.permitRequired ? 'Required' : 'Not required',
    },
  ];
  return facts.flatMap(({ label, value }) => (value === null ? [] : [{ label, value }]));
}

/** Rounds meters down to one decimal, so that the limit is never overstated. */
function formatVehicleLength(lengthFt: number, units: Units): string {
  return units === 'mi'
    ? formatFeet(lengthFt, units)
    : `${Math.floor(lengthFt * METERS_PER_FOOT * 10) / 10} m`;
}
