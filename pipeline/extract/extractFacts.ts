import type { AccessMode } from '../../src/domain/site';
import { getUnanimousValue, groupBy } from '../collections';
import { removePitchNumber } from '../names/cleanName';
import {
  getProse,
  isCurrent,
  joinText,
  type AccessSignal,
  type Place,
  type RecordText,
  type SiteKind,
  type SourceRecord,
} from '../sourceRecord';
import { collectAccessSignals, resolveAccessMode } from './access';
import {
  detectFire,
  detectPets,
  detectTables,
  detectTents,
  detectToilets,
  detectWater,
  hasFireRings,
  parseToiletField,
  parseWaterField,
} from './amenities';
import { extractFeatures, type Features } from './features';
import {
  detectPermitRequirement,
  parseCampsiteCount,
  parseSeason,
  parseStayLimit,
  parseStayLimitField,
} from './rules';
import {
  BIG_RIG_LENGTH_FT,
  hasTrailerWarning,
  isPlausibleLength,
  parseVehicleLength,
  welcomesBigRigs,
} from './vehicles';

export type ToiletType = 'vault' | 'pit' | 'composting' | 'flush' | 'portable';

export interface PlaceFacts extends Features {
  kind: SiteKind | null;
  accessMode: AccessMode | null;
  accessSignals: ReadonlySet<AccessSignal>;
  water: boolean | null;
  toilets: boolean | null;
  bigRig: boolean | null;
  tent: boolean | null;
  pets: boolean | null;
  fire: boolean | null;
  stayLimitDays: number | null;
  maxVehicleLengthFt: number | null;
  campsiteCount: number | null;
  season: string | null;
  permitRequired: boolean | null;
  toiletType: ToiletType | null;
  hasHandPump: boolean;
  hasFireRings: boolean;
  hasTables: boolean;
  hasTrailerWarning: boolean;
  allowsRvs: boolean | null;
  isNationalParkUnit: boolean;
}

const TOILET_TYPES: ToiletType[] = ['vault', 'pit', 'composting', 'flush', 'portable'];
const KIND_BY_NAME: [RegExp, SiteKind][] = [
  [/\b(?:horse ?camp|equestrian)/i, 'horseCamp'],
  [/\bdispersed\b/i, 'dispersed'],
  [/\b(?:lean-to|shelter)(?: #?\d)?$/i, 'shelter'],
  [/\brecreation site\b/i, 'recreationSite'],
  [/\bcampground\b/i, 'campground'],
  [/\bcamping area\b/i, 'campingArea'],
];

/** Current agency records outrank OpenStreetMap, which outranks the 2016 pages. */
function getTrustRank({ dataset }: SourceRecord): number {
  return dataset === 'usfsArchive' ? 2 : dataset === 'osm' ? 1 : 0;
}

/** Returns the value of the most trusted records that state one, or null when those records disagree. */
function resolveFact<Value>(
  place: Place,
  getValue: (record: SourceRecord) => Value | undefined,
): Value | null {
  const statements = place
    .map((record) => ({ rank: getTrustRank(record), value: getValue(record) }))
    .filter(({ value }) => value !== undefined);
  const bestRank = Math.min(...statements.map(({ rank }) => rank));
  return (
    getUnanimousValue(statements.filter(({ rank }) => rank === bestRank).map(({ value }) => value)) ?? null
  );
}

/** Returns the number of pitches when one dataset maps each as a separate point. */
function countPitches(place: Place): number | null {
  const blmPitches = place.filter(
    ({ dataset, name = '', feeFlag }) =>
      dataset === 'blmPoints' && feeFlag === 'free' && !/campground$/i.test(name),
  );
  const osmRecords = place.filter(({ dataset }) => dataset === 'osm');
  const isNumbered = ({ name = '' }: SourceRecord) => removePitchNumber(name) !== name;
  // Two captures can list one pitch under different keys, so each is counted separately.
  const blmCounts = [...groupBy(blmPitches, ({ capturedOn }) => capturedOn).values()].map(
    ({ length }) => length,
  );
  const counts = [Math.max(0, ...blmCounts), osmRecords.every(isNumbered) ? osmRecords.length : 0];
  return counts.find((count) => count > 1) ?? null;
}

function resolveVehicleLength(place: Place): number | null {
  const getLength = (record: SourceRecord) =>
    [
      record.facts?.maxVehicleLengthFt,
      parseVehicleLength(joinText(getProse(record), record.text.directions)),
    ].filter((length): length is number => length !== undefined && isPlausibleLength(length));
  const currentLengths = place.filter(isCurrent).flatMap(getLength);
  const lengths = currentLengths.length > 0 ? currentLengths : place.flatMap(getLength);
  return lengths.length > 0 ? Math.min(...lengths) : null;
}

function resolveBigRig(
  place: Place,
  facts: Pick<PlaceFacts, 'accessMode' | 'maxVehicleLengthFt' | 'hasTrailerWarning'>,
): boolean | null {
  const { accessMode, maxVehicleLengthFt } = facts;
  if (accessMode === 'hike' || accessMode === 'boat' || facts.hasTrailerWarning) return false;
  const statedFit = resolveFact(
    place,
    (record) => record.facts?.bigRig ?? (welcomesBigRigs(getProse(record)) || undefined),
  );
  const isFit = maxVehicleLengthFt === null ? statedFit : maxVehicleLengthFt >= BIG_RIG_LENGTH_FT;
  return isFit && (accessMode !== 'drive' || statedFit === false) ? null : isFit;
}

function getFirstName(place: Place): string {
  return place.find(({ name }) => name)?.name ?? '';
}

function resolveKind(place: Place): SiteKind | null {
  const name = getFirstName(place);
  const statedKind = place.find(({ kind }) => kind)?.kind;
  if (statedKind === 'recreationSite') return statedKind;
  return KIND_BY_NAME.find(([pattern]) => pattern.test(name))?.[1] ?? statedKind ?? null;
}

export function extractFacts(place: Place): PlaceFacts {
  const collectText = (field: keyof RecordText, records = place) =>
    joinText(...records.map(({ text }) => text[field]));
  // The 2016 text is consulted only for a field that no current record fills.
  const getText = (field: keyof RecordText) =>
    collectText(field, place.filter(isCurrent)) || collectText(field);
  const [description, rules, directions] = [getText('description'), getText('rules'), getText('directions')];

  const accessSignals = collectAccessSignals(place);
  const vehicleFacts = {
    accessMode: resolveAccessMode(accessSignals),
    maxVehicleLengthFt: resolveVehicleLength(place),
    hasTrailerWarning: hasTrailerWarning(
      joinText(collectText('description'), collectText('rules'), collectText('directions')),
    ),
  };
  const toiletText = joinText(getText('toilets'), description);

  return {
    ...extractFeatures(getFirstName(place), description, rules, directions),
    ...vehicleFacts,
    accessSignals,
    kind: resolveKind(place),
    bigRig: resolveBigRig(place, vehicleFacts),
    water: resolveFact(
      place,
      (record) =>
        record.facts?.water ?? parseWaterField(record.text.water ?? '') ?? detectWater(getProse(record)),
    ),
    toilets: resolveFact(
      place,
      (record) =>
        record.facts?.toilets ??
        parseToiletField(record.text.toilets ?? '') ??
        detectToilets(getProse(record)),
    ),
    tent: resolveFact(place, (record) => record.facts?.tent ?? detectTents(getProse(record))),
    pets: resolveFact(place, (record) => record.facts?.pets ?? detectPets(getProse(record))),
    fire: resolveFact(place, (record) => record.facts?.fire ?? detectFire(getProse(record))),
    stayLimitDays: resolveFact(
      place,
      (record) =>
        parseStayLimitField(record.text.stayLimit ?? '') ??
        parseStayLimit(joinText(getProse(record), record.text.fee)),
    ),
    campsiteCount:
      resolveFact(
        place,
        (record) => record.facts?.campsiteCount ?? parseCampsiteCount(record.text.description ?? ''),
      ) ?? countPitches(place),
    season: resolveFact(place, (record) => parseSeason(record.text.season ?? '')),
    permitRequired: resolveFact(
      place,
      (record) => record.facts?.permitRequired ?? detectPermitRequirement(getProse(record)),
    ),
    toiletType:
      getUnanimousValue(
        TOILET_TYPES.filter((type) => new RegExp(`^${type}\\b|\\b${type} toilet`, 'im').test(toiletText)),
      ) ?? null,
    hasHandPump: /hand[ -]?pump/i.test(getText('water')),
    hasFireRings: hasFireRings(joinText(description, rules)),
    hasTables:
      resolveFact(place, (record) => record.facts?.tables ?? detectTables(getProse(record))) === true,
    allowsRvs: resolveFact(place, (record) => record.facts?.rvs),
    isNationalParkUnit: place.some((record) => record.isNationalParkUnit),
  };
}
