import type { Coordinate } from '../../src/domain/geo';
import { readTowns } from '../geography/readTowns';
import { readLteGrid, sampleLteGrid } from './cellCoverage';
import { createClimateEstimator } from './climate';
import { createElevationLookup } from './elevation';
import { createLandLocator } from './land';
import { createNearestTownFinder } from './nearestTown';
import { createSupplyFinder } from './supplies';

/** Loads the reference layers and returns the lookups that add to a campsite what its records do not state. */
export function createEnrichers(sourceDirectory: string) {
  const lteGrid = readLteGrid(sourceDirectory);
  return {
    locateLand: createLandLocator(sourceDirectory),
    getElevationFt: createElevationLookup(sourceDirectory),
    getLteCarriers: (position: Coordinate) => sampleLteGrid(lteGrid, position),
    findNearestTown: createNearestTownFinder(readTowns()),
    estimateClimate: createClimateEstimator(sourceDirectory),
    findSupplies: createSupplyFinder(sourceDirectory),
  };
}

export type Enrichers = ReturnType<typeof createEnrichers>;
