import type { SourceRecord } from '../sourceRecord';
import { readBcRecreationSites } from './readBcRecreationSites';
import { readBlmFacilities } from './readBlmFacilities';
import { readBlmPages } from './readBlmPages';
import { readBlmAmenities, readBlmPoints } from './readBlmPoints';
import { readFeeChecks } from './readFeeChecks';
import { readNpsCampgrounds } from './readNpsCampgrounds';
import { readOsmCampsites } from './readOsmCampsites';
import { readRidbFacilities, readRidbSummaries } from './readRidb';
import { readUsfsArchive } from './readUsfsArchive';
import { readUsfsInventory } from './readUsfsInventory';
import { readUsfsOpportunities } from './readUsfsOpportunities';

const READERS = [
  readFeeChecks,
  readUsfsOpportunities,
  readUsfsInventory,
  readUsfsArchive,
  readNpsCampgrounds,
  readBlmPages,
  readBlmPoints,
  readBlmAmenities,
  readBlmFacilities,
  readRidbFacilities,
  readRidbSummaries,
  readBcRecreationSites,
  readOsmCampsites,
];

export function readSourceRecords(sourceDirectory: string): SourceRecord[] {
  return READERS.flatMap((readRecords) => readRecords(sourceDirectory));
}
