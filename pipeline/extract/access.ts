import type { AccessMode } from '../../src/domain/site';
import { selectKeys } from '../collections';
import { getProse, joinText, type AccessSignal, type Place, type SourceRecord } from '../sourceRecord';
import { hasAffirmation, hasSentence } from './sentences';
import { mentionsVehicleCamping, parseVehicleLength } from './vehicles';

const WATERCRAFT = String.raw`(?:(?:non-motorized )?(?:boat|canoe|kayak|watercraft|water(?= access|\W*$)|river|raft|float ?plane))`;
const FOOT = String.raw`(?:foot|trail|hik\w+|backpack\w*)`;

function createOnlyPattern(means: string): RegExp {
  return new RegExp(
    String.raw`\b(?:only (?:be )?(?:accessible|accessed|reached|reachable)|(?:accessible|accessed|reached|access(?: is)?) only|must arrive) (?:by|via|on|from) (?:an? |the )?${means}\b|\b(?:accessible|access(?: is)?) (?:by|via|on) ${means}(?: or \w+)? only|\b${means}(?:[ -]in)?(?: access(?:ible)?)? only\b(?! (?:launch|for))`,
    'i',
  );
}

const BOAT_ONLY = createOnlyPattern(WATERCRAFT);
const HIKE_ONLY = createOnlyPattern(FOOT);
const BOAT_SITE =
  /\b(?:boat|paddle|canoe|float|kayak)[ -]in\b(?! (?:and|or) drive)|\b(?:canoe|kayak|watercraft|paddlers?'?|water trail|river access|boat access|marine access|marine) (?:camp ?sites?|camp\b|campground|site\b)/i;
const HIKE_SITE =
  /\b(?:hike|backpack|pack|bike)-in\b(?!.{0,6}(?:pack|out))|\bhike in (?:only|camp|site)|\bhiker[ -/]biker\b|\btrail camp\b|\bbackpack(?:ing|ers?'?)? (?:camp|site)/i;
const BOAT_MENTION = /\b(?:by|via) (?:boat|canoe|kayak|water|float ?plane|plane)\b|\b(?:boat|water|marine) access\b(?! (?:to|is|site|ramp))|\b(?:paddle|portage|float)\b.{0,30}\b(?:miles?|km|to the)\b|\bby ferry\b/i;
const HIKE_DIRECTIONS =
  /\b(?:hike|walk|backpack)(?: in| up| down)?(?: \w+){0,4} [\d.]+[ -]?(?:miles?|km|kilomet)|\b[\d.]+[ -]?(?:miles?|km|kilomet\w+|hours?) (?:\w+ )?(?:hike|walk)\b/i;
const HIKE_MENTION = /\b(?:hike|hiking|walk|backpack|on foot|by foot)\b|\b(?:follow|take|along|up|down|on) (?:the )?(?:[\w#.'-]+ ){0,4}trail\b/i;
const NO_ROAD = /\bno (?:road|vehicle|motorized|vehicular) access|\bnot accessible by (?:car|vehicle|road)|\bback ?country (?:camp|site)/i;
const WALK_IN = /\bwalk[ -]in\b(?! to)/i;
const HIGH_CLEARANCE =
  /\bhigh(?:er)?[ -](?:ground )?clearance|\b4 ?x ?4\b|\b4[ -]?WD\b|\b(?:four|4)[ -]?wheel[ -]?drive|\bonly by off.highway vehicle/i;
const HIGH_CLEARANCE_EXCEPTION =
  /\b(?:not (?:needed|required|necessary)|winter|wet|snow\w*|rain\w*|mud\w*|beyond|past the|alternat\w+|trails|routes|opportunit\w+|enthusiasts?|explor\w+|popular|club|activities|2 ?WD (?:or|and)|no need)\b/i;
const LOW_CLEARANCE_WARNING = /\bnot (?:recommended|suitable|advised) for (?:\w+ )?(?:low[ -]clearance|passenger (?:cars|vehicles)|sedans)|\b(?:low[ -]clearance vehicles|passenger cars) (?:are )?not (?:recommended|advised)/i;
/** The sentence concerns only some of the campsites. */
const MIXED_ACCESS = /\b(?:also|additional|some|drive-(?:in|to)|one of|two of)\b/i;
const ROAD_DIRECTIONS = /\b(?:road|rd|highway|hwy|route|FSR|FR|drive|turn|interstate|[A-Z]{2}[ -]\d+)\b/i;

export function detectAccessSignals(record: SourceRecord): AccessSignal[] {
  const { name = '', text } = record;
  const directions = text.directions ?? '';
  const prose = getProse(record);
  const allText = joinText(name, prose, directions);
  return [
    ...(record.accessSignals ?? []),
    ...selectKeys<AccessSignal>({
      boatOnly: [BOAT_ONLY, BOAT_SITE].some((pattern) => hasSentence(allText, pattern, MIXED_ACCESS)),
      hikeOnly:
        [HIKE_ONLY, HIKE_SITE].some((pattern) => hasSentence(allText, pattern, MIXED_ACCESS)) ||
        hasSentence(directions, HIKE_DIRECTIONS, MIXED_ACCESS),
      backcountry: hasSentence(allText, NO_ROAD, MIXED_ACCESS),
      mentionsBoatAccess: BOAT_MENTION.test(directions),
      mentionsHikeAccess: HIKE_MENTION.test(directions),
      walkIn: hasSentence(allText, WALK_IN),
      highClearance:
        hasSentence(allText, LOW_CLEARANCE_WARNING) ||
        (hasAffirmation(allText, HIGH_CLEARANCE) && hasSentence(allText, HIGH_CLEARANCE, HIGH_CLEARANCE_EXCEPTION)),
      vehicleFacts: mentionsVehicleCamping(prose) || parseVehicleLength(prose) !== undefined,
      roadDirections: ROAD_DIRECTIONS.test(directions),
    }),
  ];
}

export function collectAccessSignals(place: Place): Set<AccessSignal> {
  return new Set(place.flatMap(detectAccessSignals));
}

/** Returns null when there is no evidence or when the evidence conflicts. */
export function resolveAccessMode(signals: ReadonlySet<AccessSignal>): AccessMode | null {
  const hasAny = (...candidates: AccessSignal[]) => candidates.some((signal) => signals.has(signal));

  if (hasAny('boatOnly', 'hikeOnly')) {
    if (hasAny('vehicleFacts')) return null;
    return hasAny('boatOnly') ? 'boat' : 'hike';
  }
  if (hasAny('backcountry') && !hasAny('vehicleFacts', 'highClearance')) {
    if (hasAny('mentionsBoatAccess')) return 'boat';
    const hasRoadEvidence = hasAny('roadDirections', 'developedCampground', 'nearRoad');
    return hasRoadEvidence && !hasAny('mentionsHikeAccess') ? null : 'hike';
  }
  if (hasAny('mentionsBoatAccess', 'mentionsHikeAccess') && !hasAny('vehicleFacts')) return null;
  if (hasAny('highClearance')) return 'highClearance';
  return hasAny('vehicleFacts', 'roadDirections', 'developedCampground') ? 'drive' : null;
}
