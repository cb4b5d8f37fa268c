import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import type { Coordinate } from '../../src/domain/geo';
import type { LandType } from '../../src/domain/site';
import type { Place } from '../sourceRecord';
import { createPolygonIndex } from './polygonIndex';

export interface Land {
  landType: LandType;
  areaName: string | null;
}

type LandTopology = Topology<Record<string, GeometryCollection<{ forest_name?: string }>>>;

const AREA_NAME =
  /^(?!USDA|USFS)[A-Z][\w .,'&-]+ (?:National (?:Forests?|Grasslands?|Park|Monument|Preserve|Recreation Area|Conservation Area|Wildlife Refuge|Scenic Area)|State (?:Forest|Park)|Provincial Park|Recreation Area|Management Unit)$/;

function readLandLayer(sourceDirectory: string, fileName: string): (point: Coordinate) => string | undefined {
  const topology = JSON.parse(readFileSync(join(sourceDirectory, 'open', fileName), 'utf8')) as LandTopology;
  return createPolygonIndex(
    Object.values(topology.objects)
      .flatMap((collection) => feature(topology, collection).features)
      .flatMap(({ geometry, properties }) =>
        geometry?.type === 'Polygon' || geometry?.type === 'MultiPolygon'
          ? [{ geometry, value: properties.forest_name ?? '' }]
          : [],
      ),
  );
}

/** Returns the first candidate that reads as the name of a forest, park or similar area. */
export function chooseAreaName(candidates: readonly (string | undefined)[]): string | null {
  return (
    candidates
      .map((name) =>
        name?.replace(/\bNCA$/, 'National Conservation Area').replace(/\bSRMA$/, 'Recreation Area'),
      )
      .find((name) => name !== undefined && AREA_NAME.test(name)) ?? null
  );
}

/**
 * A record's own agency or operator decides the land type. Boundaries decide only without one, and only in the West:
 * eastern forest boundaries enclose too much private land.
 */
export function createLandLocator(sourceDirectory: string): (position: Coordinate, place: Place) => Land {
  const findBlmLand = readLandLayer(sourceDirectory, 'land-blm.topojson');
  const findWesternForest = readLandLayer(sourceDirectory, 'land-usfs-west.topojson');
  const findDistrictForest = readLandLayer(sourceDirectory, 'land-usfs-districts.topojson');

  return (position, place) => {
    const westernForest = findWesternForest(position);
    const boundaryLandType = findBlmLand(position) !== undefined ? 'BLM' : westernForest ? 'USFS' : 'other';
    const landType = place.find((record) => record.landType)?.landType ?? boundaryLandType;
    const forestNames = landType === 'USFS' ? [westernForest, findDistrictForest(position)] : [];
    const getAreaNames = (isOsm: boolean) =>
      place.filter(({ dataset }) => (dataset === 'osm') === isOsm).map(({ areaName }) => areaName);
    return {
      landType,
      areaName: chooseAreaName([...getAreaNames(false), ...forestNames, ...getAreaNames(true)]),
    };
  };
}
