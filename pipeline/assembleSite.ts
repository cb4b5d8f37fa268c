import type { Site, SiteSource } from '../src/domain/site';
import { getEvidenceType } from './classify/classifyFee';
import { groupBy } from './collections';
import { describeSite } from './describe/describeSite';
import type { Enrichers } from './enrich/createEnrichers';
import { chooseLandscape } from './enrich/landscape';
import { getTimeZone } from './enrich/timeZone';
import { generateName } from './names/nameSite';
import type { Campsite } from './selectCampsites';
import { isCurrent } from './sourceRecord';

/** Lists one source a publisher, the fee evidence first. A record without a link borrows one from its publisher. */
function listSources({ place, feeEvidence }: Campsite): SiteSource[] {
  const recordsByPublisher = groupBy([feeEvidence, ...place], ({ publisher }) => publisher);
  return [...recordsByPublisher].flatMap(([publisher, records]) => {
    const capturedOn = records[0]?.capturedOn;
    const url = records.find((record) => isCurrent(record) && record.url)?.url ?? null;
    return capturedOn ? [{ publisher, url, capturedOn }] : [];
  });
}

export function assembleSite(
  campsite: Campsite,
  enrichers: Enrichers,
  id: string,
  dataVersion: string,
): Site {
  const { place, position, state, country, facts } = campsite;
  const { landType, areaName } = enrichers.locateLand(position, place);
  const nearestTown = enrichers.findNearestTown(position, state);
  const elevationFt = enrichers.getElevationFt(position, place);
  const lteCarriers = country === 'US' ? enrichers.getLteCarriers(position) : null;
  const name = campsite.name ?? generateName(areaName, nearestTown);
  // Federal rules allow tents and leashed pets: 36 CFR 261.16(j) and 43 CFR 8365.2-1(c).
  const federalDefault = landType === 'other' ? null : true;
  const core = { id, name, ...position, state, country, elevationFt, landType, accessMode: facts.accessMode };

  return {
    ...core,
    water: facts.water,
    toilets: facts.toilets,
    bigRig: facts.bigRig,
    tent: facts.tent ?? federalDefault,
    pets: facts.pets ?? federalDefault,
    fire: facts.fire,
    cellSignal: lteCarriers && lteCarriers.length > 0,
    stayLimitDays: facts.stayLimitDays,
    description: describeSite({ ...facts, landType, areaName, nearestTown }),
    dataVersion,
    maxVehicleLengthFt: facts.maxVehicleLengthFt,
    campsiteCount: facts.campsiteCount,
    season: facts.season,
    permitRequired: facts.permitRequired,
    nearestTown,
    lteCarriers,
    landscape: chooseLandscape(core, {
      areaName,
      isWaterside: Boolean(facts.waterBodyName ?? facts.waterside),
    }),
    timeZone: getTimeZone(position, campsite),
    climate: enrichers.estimateClimate(core),
    ...enrichers.findSupplies(position),
    feeEvidence: getEvidenceType(campsite.feeEvidence),
    sources: listSources(campsite),
  };
}
