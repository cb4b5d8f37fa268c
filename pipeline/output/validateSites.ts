import type { Site } from '../../src/domain/site';
import { siteSchema } from '../../src/domain/siteSchema';
import { STATE_NAMES } from '../../src/domain/states';
import { groupBy } from '../collections';
import { createPointIndex } from '../pointIndex';

export const MAX_FILE_BYTES = 5_000_000;
/** Two pins this close with one name are a duplicate. Under any names, they must not coincide. */
const DUPLICATE_RADIUS_M = 250;
const NORTH_AMERICA = { south: 18, north: 72, west: -180, east: -52 };

function isInNorthAmerica({ lat, lon }: Site): boolean {
  return (
    lat >= NORTH_AMERICA.south &&
    lat <= NORTH_AMERICA.north &&
    lon >= NORTH_AMERICA.west &&
    lon <= NORTH_AMERICA.east
  );
}

/** Returns one message for each violation of the output contract. */
export function findSiteProblems(sites: readonly Site[]): string[] {
  const sitesById = groupBy(sites, ({ id }) => id);
  const findNeighbors = createPointIndex(sites, (site) => site);

  return sites.flatMap((site) => {
    const duplicate = findNeighbors(site, DUPLICATE_RADIUS_M).find(
      ({ item, distanceM }) => item !== site && (item.name === site.name || distanceM === 0),
    );
    return [
      siteSchema.safeParse(site).error?.message,
      sitesById.get(site.id)?.length !== 1 && 'id is not unique',
      !isInNorthAmerica(site) && `position ${site.lat}, ${site.lon} is outside North America`,
      !(site.state in STATE_NAMES) && `state ${site.state} is unknown`,
      duplicate && `duplicates ${duplicate.item.id}`,
    ].flatMap((problem) => (problem ? [`${site.id} (${site.name}): ${problem}`] : []));
  });
}
