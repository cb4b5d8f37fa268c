import path from 'node:path';

import * as z from 'zod/mini';

import type { Coordinate } from '../../src/domain/geo';
import type { Site, SupplyPoint } from '../../src/domain/site';
import { coordinateShape } from '../../src/domain/siteSchema';
import { createPointIndex, METERS_PER_MILE } from '../pointIndex';
import { readJsonLines } from '../readers/readJsonLines';

const serviceSchema = z.object({
  ...coordinateShape,
  tags: z.record(z.string(), z.string()),
  categories: z.array(z.enum(['dump', 'water'])),
});

type Service = z.infer<typeof serviceSchema>;
type Supplies = Pick<Site, 'dumpStation' | 'waterFill'>;

const MAX_DISTANCE_MI = 60;
const MAX_NAME_LENGTH = 40;

const PUBLIC_ACCESS_VALUES = ['yes', 'permissive', 'designated', 'unknown'];
/** Names of facilities that are closed, or open only to members or military personnel. */
const RESTRICTED_NAME =
  /\b(closed|private|members|fam ?camp|military|air force|afb|naval|haulers|elks)\b|thousand trails/i;
/** `amenity=water_point` is also used for springs, stock tanks and boat docks. Only these names describe a fill. */
const WATER_FILL_NAME =
  /\b(potable|drinking|fill(ing)?|bulk|free water|water (station|company|co)|visitor center|rv)\b|^water$/i;
const NON_POTABLE_NAME = /\b(non-?\s?potable|not potable|boil)\b/i;
/** These supply or pump out boats. */
const MARINA_NAME = /\b(marina|yacht|moorage|shipyard|boat|safe harbor)\b/i;
/** Words that only restate the kind of supply. */
const GENERIC_WORDS =
  /\b(rv|trailer|free|public|campground|sanitary|sanitation|sanidump|sewage|toilet|waste|disposal|dump(ing|station)?|potable|drinking|water|fill(ing)?|taps?|service|station|area)\b|\W/gi;

function joinNames(tags: Service['tags']): string {
  return [tags.name, tags.operator, tags.brand].join(' ');
}

/** A campground at a marina also serves vehicles. */
function servesVehicles({ tags }: Service): boolean {
  return tags.tourism !== undefined || (tags.waterway === undefined && !MARINA_NAME.test(joinNames(tags)));
}

function isPublic({ tags }: Service): boolean {
  return (
    PUBLIC_ACCESS_VALUES.includes(tags.access ?? 'yes') &&
    tags.sanitary_dump_station !== 'customers' &&
    !RESTRICTED_NAME.test(joinNames(tags))
  );
}

function isDumpStation({ categories }: Service): boolean {
  return categories.includes('dump');
}

function isWaterFill({ categories, tags }: Service): boolean {
  if (NON_POTABLE_NAME.test(tags.name ?? '')) return false;
  if (!categories.includes('water'))
    return tags.amenity === 'sanitary_dump_station' && tags.drinking_water === 'yes';
  if (tags.drinking_water !== undefined) return tags.drinking_water === 'yes';
  return tags.name === undefined || WATER_FILL_NAME.test(tags.name);
}

/** Returns the first short, specific name among the `name` and `operator` tags, or `null`. */
function getDisplayName({ tags }: Service): string | null {
  const names = [tags.name, tags.operator].map((name = '') => name.replace(/\s*(\(|;| - ).*$/, '').trim());
  return (
    names.find((name) => name.length <= MAX_NAME_LENGTH && name.replace(GENERIC_WORDS, '') !== '') ?? null
  );
}

function createNearestFinder(services: Service[]): (coordinate: Coordinate) => SupplyPoint | null {
  const findNearby = createPointIndex(services, (service) => service);
  return (coordinate) => {
    const service = findNearby(coordinate, MAX_DISTANCE_MI * METERS_PER_MILE)[0]?.item;
    if (service === undefined) return null;
    return {
      name: getDisplayName(service),
      lat: Number(service.lat.toFixed(5)),
      lon: Number(service.lon.toFixed(5)),
    };
  };
}

/** Returns a function that finds the nearest public dump station and drinking-water fill within 60 miles. */
export function createSupplyFinder(sourceDirectory: string): (coordinate: Coordinate) => Supplies {
  const filePath = path.join(sourceDirectory, 'open', 'osm-services.jsonl');
  const services = readJsonLines(filePath, serviceSchema).filter(isPublic).filter(servesVehicles);
  const findDumpStation = createNearestFinder(services.filter(isDumpStation));
  const findWaterFill = createNearestFinder(services.filter(isWaterFill));
  return (coordinate) => ({ dumpStation: findDumpStation(coordinate), waterFill: findWaterFill(coordinate) });
}
