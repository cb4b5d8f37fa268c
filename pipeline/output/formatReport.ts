import { AMENITIES, type Site } from '../../src/domain/site';
import { groupBy } from '../collections';
import type { Selection } from '../selectCampsites';
import type { Place } from '../sourceRecord';

function formatRow(label: string, ...values: (string | number)[]): string {
  return label.padEnd(44) + values.map((value) => String(value).padStart(9)).join('');
}

function formatPlaceRow(label: string, entries: readonly { place: Place }[]): string {
  return formatRow(
    label,
    entries.length,
    entries.reduce((sum, { place }) => sum + place.length, 0),
  );
}

function formatShare<Item>(
  label: string,
  items: readonly Item[],
  isCounted: (item: Item) => boolean,
): string {
  return formatRow(
    label,
    `${((100 * items.filter(isCounted).length) / items.length).toFixed(1)}%`,
    `of ${items.length}`,
  );
}

/** Returns the counts of kept and dropped places by reason, and the coverage of each field. */
export function formatReport({ campsites, droppedPlaces }: Selection, sites: readonly Site[]): string {
  const usSites = sites.filter(({ country }) => country === 'US');
  const usfsCampgrounds = campsites.filter(({ place }) =>
    place.some(({ publisher, kind }) => publisher === 'Forest Service' && kind === 'campground'),
  );
  const formatCounts = (field: 'country' | 'feeEvidence' | 'landType' | 'accessMode') =>
    [...groupBy(sites, (site) => site[field])]
      .map(([value, group]) => formatRow(`${field}: ${value}`, group.length))
      .sort();
  const countSites = (isCounted: (site: Site) => boolean | null) => sites.filter(isCounted).length;

  return [
    formatRow('', 'places', 'records'),
    formatPlaceRow('kept', campsites),
    ...[...groupBy(droppedPlaces, ({ reason }) => reason)]
      .map(([reason, group]) => formatPlaceRow(`dropped: ${reason}`, group))
      .sort(),
    '',
    ...(['country', 'feeEvidence', 'landType', 'accessMode'] as const).flatMap(formatCounts),
    '',
    formatRow('', 'yes', 'no', 'unknown'),
    ...AMENITIES.map((amenity) =>
      formatRow(
        amenity,
        ...[true, false, null].map((value) => countSites((site) => site[amenity] === value)),
      ),
    ),
    formatRow(
      'water and bigRig',
      countSites((site) => site.water && site.bigRig),
    ),
    '',
    formatShare('US sites with elevation', usSites, (site) => site.elevationFt !== null),
    formatShare('US sites with cell signal known', usSites, (site) => site.cellSignal !== null),
    formatShare(
      'Forest Service campgrounds, water known',
      usfsCampgrounds,
      ({ facts }) => facts.water !== null,
    ),
    formatShare(
      'Forest Service campgrounds, toilets known',
      usfsCampgrounds,
      ({ facts }) => facts.toilets !== null,
    ),
  ].join('\n');
}
