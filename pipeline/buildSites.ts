import type { Site } from '../src/domain/site';
import { assembleSite } from './assembleSite';
import { createEnrichers } from './enrich/createEnrichers';
import { createJurisdictionLocator } from './enrich/jurisdiction';
import { joinRecords } from './join/joinRecords';
import { assignIds, type IdRegistry } from './output/assignIds';
import { readSourceRecords } from './readers/readSourceRecords';
import { selectCampsites, type Selection } from './selectCampsites';

export interface SiteBuild {
  /** `sites[n]` is built from `selection.campsites[n]`. */
  sites: Site[];
  selection: Selection;
  registry: IdRegistry;
}

/** Runs every stage from the source files to the finished sites. Writes nothing. */
export function buildSites(
  sourceDirectory: string,
  previousRegistry: IdRegistry,
  dataVersion: string,
): SiteBuild {
  const places = joinRecords(readSourceRecords(sourceDirectory));
  const selection = selectCampsites(places, createJurisdictionLocator(sourceDirectory));

  const keyLists = selection.campsites.map(({ place }) => [
    ...new Set(place.filter(({ dataset }) => dataset !== 'blmAmenities').map(({ key }) => key)),
  ]);
  const { ids, registry } = assignIds(keyLists, previousRegistry);

  const enrichers = createEnrichers(sourceDirectory);
  const sites = selection.campsites.map((campsite, index) =>
    assembleSite(campsite, enrichers, ids[index] ?? '', dataVersion),
  );
  return { sites, selection, registry };
}
