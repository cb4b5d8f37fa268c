import type { Coordinate } from '../../src/domain/geo';
import type { Publisher } from '../../src/domain/site';
import type { Dataset, SourceRecord } from '../sourceRecord';

const METERS_PER_DEGREE_OF_LATITUDE = 111_195;

const PUBLISHERS: Partial<Record<Dataset, Publisher>> = {
  osm: 'OpenStreetMap',
  bc: 'Recreation Sites and Trails BC',
  blmPages: 'Bureau of Land Management',
  blmPoints: 'Bureau of Land Management',
  ridbSummaries: 'Recreation.gov',
};

/** Returns the position `distanceM` north of the default record position. */
export function getPositionAt(distanceM: number): Coordinate {
  return { lat: 44.12345 + distanceM / METERS_PER_DEGREE_OF_LATITUDE, lon: -114.54321 };
}

export function buildRecord(dataset: Dataset, overrides: Partial<SourceRecord> = {}): SourceRecord {
  return {
    key: `${dataset}:1`,
    dataset,
    publisher: PUBLISHERS[dataset] ?? 'Forest Service',
    capturedOn: '2026-06-01',
    name: 'Marmot Flat Campground',
    position: getPositionAt(0),
    isCampsite: true,
    text: {},
    ...overrides,
  };
}
