import type { LandType } from '../../src/domain/site';
import { anyOf } from '../anyOf';
import { selectKeys } from '../collections';
import { type AccessSignal, type ExclusionReason, type FeeClaim, type StatedFacts } from '../sourceRecord';
import { toPositiveInteger } from './fields';

export type OsmTags = Partial<Record<string, string>>;

const COMMERCIAL_NAME =
  /\bRV (?:park|ranch|resort)\b|\bresort\b|\bKOA\b|\bCutty's\b|\bpark (?:&|and) campground\b|\bmarina\b/i;
const PRIVATE_OPERATOR =
  /\b(?:LLC|Inc|Corporation|ministries|property owners|adventures|island trail association)\b/i;
/** Mappers also put `backcountry=yes` on rustic roadside parks, which these names identify. */
const ROADSIDE_NAME = /\b(?:(?:county|city|village) park|dam|OHV area|trail ?head|highway)\b/i;
const FOREST_SERVICE_OPERATOR = anyOf(
  /\b(?:USFS|NFS|USDA)\b/,
  /^(?:(?:U\.? ?S\.?|United States|National) )?Forest(?:ry)? Servi/,
  /Nat\w+al (?:Forest|Grassland)/,
  /Ranger District/,
  /fs\.usda\.gov/,
);
const BLM_OPERATOR = /\bBLM\b|Bureau of Land Management/i;
const PADDLING_OPERATOR = /(?:river|water|island|canoe|paddle|paddlers'?|marine) ?trail|kayak/i;
/** These agencies tag the camps of their footpaths and of their water trails alike. */
const MIXED_TRAIL_OPERATOR = /Minnesota Department of Natural|State of (?:Maine|Minnesota)/i;
const ISLAND_WEBSITE = /island|archipelago|marine-park/i;
/** Parks and state lands that commonly require an entrance fee or a pass, matched in the name, operator and website. */
const ENTRY_FEE_LAND = anyOf(
  /National (?:Park|Recreation Area)|Park Service|\bNPS\b|nps\.gov|Parks Canada|\bin .+ NM\b/,
  /State ?(?:Park|Recreation Area|Land Department)|Division of Parks|Parks (?:&|and) Wildlife/,
  /Washington State Department|\b(?:dnr|wdfw|parks)\.wa\.gov|\/[\w-]+-sp\//,
);
const BUSINESS_WEBSITE = /campground\.com/i;
const HIKING_OPERATOR = /hiking trail|appalachian (?:trail|mountain)|trail (?:club|conference)/i;

/** Returns true for a value in `yesValues`, false for a value in `noValues`, and otherwise undefined. */
function parseFlag(value: string | undefined, yesValues = ['yes'], noValues = ['no']): boolean | undefined {
  if (value === undefined) return undefined;
  return yesValues.includes(value) ? true : noValues.includes(value) ? false : undefined;
}

function getVehicleFlag(tags: OsmTags): boolean | undefined {
  const flags = [parseFlag(tags.caravans), parseFlag(tags.motorhome)];
  return (
    flags.includes(true) || tags.tourism === 'caravan_site' || (flags.includes(false) ? false : undefined)
  );
}

/** `fee=no` does not account for an entrance fee, a pass, or the price of a permit or reservation. */
function mayChargeIndirectly(tags: OsmTags): boolean {
  // A backcountry site that bans dogs and names no operator is typically in a national park.
  const hasNationalParkRules = tags.backcountry === 'yes' && tags.dog === 'no' && tags.operator === undefined;
  return (
    ENTRY_FEE_LAND.test([tags.name, tags.operator, tags.website].join('\n')) ||
    tags.access === 'permit' ||
    tags.reservation === 'required' ||
    hasNationalParkRules
  );
}

export function getOsmFeeFlag(tags: OsmTags): FeeClaim | undefined {
  if (tags['fee:conditional'] || /[1-9]/.test(tags.charge ?? '')) return 'charged';
  if (tags.fee === undefined || ['unknown', '?', 'donation'].includes(tags.fee)) return undefined;
  if (tags.fee !== 'no') return 'charged';
  const isCommercial =
    tags.brand !== undefined ||
    COMMERCIAL_NAME.test(tags.name ?? '') ||
    BUSINESS_WEBSITE.test(tags.website ?? '');
  const isServiced = tags.power_supply === 'yes' || ['serviced', 'deluxe'].includes(tags.camp_site ?? '');
  return isCommercial || isServiced || mayChargeIndirectly(tags) ? 'likelyCharged' : 'free';
}

export function getOsmExclusion(tags: OsmTags): ExclusionReason | undefined {
  if (tags.end_date) return 'event camp';
  if (tags.abandoned === 'yes' || tags.disused === 'yes' || tags.opening_hours === 'closed') return 'closed';
  if (tags.group_only === 'yes') return 'group only';
  const hasNoPitches =
    tags.tents === 'no' || (tags.shelter_type === 'picnic_shelter' && tags.tents !== 'yes');
  if (hasNoPitches && getVehicleFlag(tags) !== true) return 'not a campsite';
  const isRestricted = ['private', 'no', 'customers', 'members', 'discouraged'].includes(tags.access ?? '');
  const isPrivate = tags['operator:type'] === 'private' || PRIVATE_OPERATOR.test(tags.operator ?? '');
  if (isRestricted || isPrivate || tags.scout === 'yes') return 'private or youth camp';
  return undefined;
}

export function getOsmLandType({ operator, website }: OsmTags): LandType | undefined {
  const manager = operator ?? website ?? '';
  if (BLM_OPERATOR.test(manager)) return 'BLM';
  if (FOREST_SERVICE_OPERATOR.test(manager)) return 'USFS';
  return operator === undefined || /^(?:none|n\/a)$/i.test(operator) ? undefined : 'other';
}

export function getOsmAccessSignals(tags: OsmTags): AccessSignal[] {
  const operator = `${tags.operator ?? ''} ${tags.website ?? ''}`;
  // A vault toilet is emptied by truck.
  const isRoadside = ROADSIDE_NAME.test(tags.name ?? '') || tags.toilets === 'vault';
  return selectKeys<AccessSignal>({
    boatOnly: tags.canoe === 'yes' || tags.access === 'canoe' || PADDLING_OPERATOR.test(operator),
    island: ISLAND_WEBSITE.test(tags.website ?? ''),
    hikeOnly: HIKING_OPERATOR.test(operator),
    possibleShore: MIXED_TRAIL_OPERATOR.test(operator),
    backcountry: (tags.backcountry === 'yes' && !isRoadside) || tags.motor_vehicle === 'no',
    highClearance: ['yes', 'recommended'].includes(tags['4wd_only'] ?? ''),
    vehicleFacts:
      getVehicleFlag(tags) === true || tags.motor_vehicle === 'yes' || tags.large_vehicles === 'yes',
  });
}

export function getOsmFacts(tags: OsmTags): StatedFacts {
  return {
    water: parseFlag(tags.drinking_water, ['yes', 'seasonal'], ['no', 'untreated']),
    toilets: parseFlag(tags.toilets, ['yes', 'vault', 'pit', 'outhouse']),
    bigRig:
      getVehicleFlag(tags) === false ? false : parseFlag(tags.large_vehicles, ['yes'], ['no', 'discouraged']),
    rvs: getVehicleFlag(tags),
    tent: parseFlag(tags.tents, ['yes', 'only']),
    pets: parseFlag(tags.dog, ['yes', 'leashed', 'unleashed']),
    fire: parseFlag(tags.openfire ?? tags.firepit ?? tags.fireplace),
    tables: parseFlag(tags.picnic_table),
    permitRequired: tags.access === 'permit' || undefined,
    campsiteCount: toPositiveInteger(tags['capacity:pitches']),
  };
}
