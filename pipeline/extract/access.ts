import type { AccessMode } from '../../src/domain/site';
import { anyOf } from '../anyOf';
import { selectKeys } from '../collections';
import { getProse, joinText, type AccessSignal, type Place, type SourceRecord } from '../sourceRecord';
import { hasAffirmation, hasSentence, splitSentences } from './sentences';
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
const BOAT_SITE = anyOf(
  /\b(?:boat|paddle|canoe|float|kayak)(?:-in\b(?! (?:and|or) drive)| in (?:camp|site|only|or hike))/,
  /(?<!\/)\b(?:canoe|kayak|float|boat|watercraft|paddlers?'?|water trail|marine access|marine) (?:camp ?sites?|camp\b|campground|site\b)/,
  /\briver access camp(?!ground)/,
  /\bBCMT site\b|\bsite\b.{0,25}\bwater trail\b|\bland your (?:kayak|canoe|boat)/,
  /(?<!\/)\bboat access (?:camp|site)/,
);
const HIKE_SITE = anyOf(
  /\b(?:hike|backpack|bike)-in\b/,
  /\bhike in (?:only|camp|site)/,
  /\bhiker[ -/]biker\b/,
  /\b(?:hiker|trekker) camp(?:site|ground)/,
  /^requires (?:an? )?[\d.]+[ -]mile hike/,
  /\bbackpack(?:ing|ers?'?)? (?:camp|site)/,
);
const BOAT_MENTION = anyOf(
  /\b(?:by|via) (?:boat|canoe|kayak|water|float ?plane|plane)\b/,
  /\b(?:boat|water|marine) access\b(?! (?:to|is|site|ramp))/,
  /\b(?:paddle|portage|float)\b.{0,30}\b(?:miles?|km|to the)\b/,
  /\b(?:by|passenger) ferry\b/,
);
const ISLAND_CAMPING = /\bcamp\w* (?:\w+ ){0,3}on (?:an|the) island\b/i;
const HIKE_DIRECTIONS = anyOf(
  /\b(?:hike|walk|backpack)(?: in| up| down)?(?: [\w/#'-]+){0,12} [\d.]+[ -]?(?:miles?|km|kilomet)/,
  /\b[\d.]+ (?:miles?|km) (?:by|on) foot/,
  /\b[\d.]+[ -]?(?:miles?|km|kilomet\w+|hours?) (?:\w+ )?(?:hike|walk)\b/,
);
const HIKE_MENTION = anyOf(
  /\b(?:hike|hiking|walk|backpack|on foot|by foot)\b/,
  /\btrail ?head (?:is on|parking\b(?! area))/,
  /\bno longer accessible by vehicle/,
  /\btrail\b.{0,50}\bleads (?:in)?to the (?:camp)?site/,
  /\b(?:follow|take|along|up|down|on) (?:the )?(?:[\w#.'-]+ ){0,4}trail\b(?! (?:creek|head|signs?|road|rd)\b|\))/,
);
const HIKE_PROSE = anyOf(
  /\bis an? [\d.]+[ -]mile hike/,
  /\b(?:campground|campsites?|site|lake) (?:is|are) (?:only )?(?:accessible|reached|accessed) by (?:\w+ )?(?:foot|hik|walk|trail)/,
  /\bmust (?:hike|walk)\b/,
  /\bhike in lake\b/,
  /\baccessible by (?:walking|hiking)\b/,
  /\bis a non.motorized hiking trail\b/,
  /\bwalk or \w+ in/,
  /\bback ?pack camp/,
);
const NO_ROAD = anyOf(
  /\bno (?:road|vehicle|motorized|vehicular) access/,
  /\b(?:not|no longer) accessible by (?:car|vehicle|road)/,
  /^(?:this is )?(?:an? )?(?:\w+ )?back ?country (?:camp|site)/,
);
const ROADLESS_NAME = anyOf(
  /\b(?:shelters?|lean-tos?|tent ?site|trail camp(?:site)?|back ?pack(?:er)?)\b/,
  /(?<!& )\bback ?country\b/,
  /\bcampsite on \w+ is/,
  /\bisland(?: campsite)?$/,
);
const ISLAND_NAME = /\b(?:islands?|islet|key|rapids)\b/i;
const SHORE_NAME =
  /\b(?:bay(?:view)?|cove|landing|harbou?r|beach|shore|point|bluff|riffles|spit|sandspit)\b/i;
const ROADSIDE_NAME = /\broadside\b/i;
const WALK_IN = /\bwalk-in\b|\bwalk in (?:camp|site|tent)|\bwalk from (?:the )?parking/i;
const HIGH_CLEARANCE = anyOf(
  /\bhigh(?:er)?[ -](?:ground )?clearance/,
  /\b4 ?x ?4s?\b/,
  /\bhigh cent(?:re|er)/,
  /\bclearance (?:is )?(?:required|a must|needed)/,
  /\b4[ -]?WD\b/,
  /\b(?:four|4)[ -]?wheel[ -]?drive/,
  /\bonly by off.highway vehicle/,
);
const HIGH_CLEARANCE_EXCEPTION =
  /\b(?:not (?:needed|required|necessary)|winter|(?:when|if|in|after|during) (?:\w+ )?(?:wet|snow|rain|mud)\w*|(?:beyond|past) (?:the (?:camp\w*|site)|this(?! fork| junction))|alternat\w+|trails|routes|opportunit\w+|enthusiasts?|explor\w+|popular|club|activities|2 ?WD (?:or|and)|no need|launch|4x4 (?:post|directional)|association|traveled by|takes off|travell?ers?)\b/i;
const LOW_CLEARANCE_WARNING = anyOf(
  /\bnot (?:recommended|suitable|advised) for (?:\w+ )?(?:low[ -]clearance|passenger (?:cars|vehicles)|sedans)/,
  /\b(?:low[ -]clearance vehicles|passenger cars) (?:are )?not (?:recommended|advised)/,
  /\bnot suitable for\b.{0,40}\bwith low clearance/,
  /\bhigh[ -]clearance vehicles? when dry/,
);
/** The sentence concerns only some of the campsites. */
const MIXED_ACCESS = /\b(?:also|additional|some|drive-(?:in|to)|one of|two of)\b/i;
const ROAD_DIRECTIONS =
  /(?:\b|\d)(?:roads?|rd|highway|hwy|(?<!canoe )route|FSR?|FR|drive|turn|interstate|mainline)(?:\b|\d)/i;
const ROUTE_NUMBER = /\b(?:I|[A-Z]{2})[ -]?\d+\b/;
const PADDLING_DIRECTIONS = /^(?:paddle|canoe|boat) (?:on|to|from|across|north|south|east|west)\b/i;

/** The sentence restricts a ramp, a trail or a stretch of shore, not the campsite. */
const OTHER_DESTINATION =
  /\b(?:launch|ramp \(|shoreline|bays|beach with|cartop|trail system|wilderness area|loop trail)/i;

function isStated(text: string, ...patterns: RegExp[]): boolean {
  return splitSentences(text).some(
    (sentence) =>
      patterns.some((pattern) => pattern.test(sentence)) &&
      !MIXED_ACCESS.test(sentence) &&
      !OTHER_DESTINATION.test(sentence),
  );
}

export function detectAccessSignals(record: SourceRecord): AccessSignal[] {
  const { name = '', text } = record;
  const directions = text.directions ?? '';
  const prose = getProse(record);
  const allText = joinText(name, prose, directions);
  return [
    ...(record.accessSignals ?? []),
    ...selectKeys<AccessSignal>({
      boatOnly: isStated(allText, BOAT_ONLY, BOAT_SITE) || PADDLING_DIRECTIONS.test(directions),
      hikeOnly: isStated(allText, HIKE_ONLY, HIKE_SITE) || isStated(directions, HIKE_DIRECTIONS),
      backcountry: isStated(allText, NO_ROAD) || ROADLESS_NAME.test(name),
      nearRoad: ROADSIDE_NAME.test(name),
      possibleShore: SHORE_NAME.test(name),
      island: ISLAND_NAME.test(name),
      mentionsBoatAccess: BOAT_MENTION.test(directions) || ISLAND_CAMPING.test(prose),
      mentionsHikeAccess: HIKE_MENTION.test(directions) || HIKE_PROSE.test(prose),
      walkIn: hasSentence(allText, WALK_IN),
      highClearance:
        hasSentence(allText, LOW_CLEARANCE_WARNING) ||
        (hasAffirmation(allText, HIGH_CLEARANCE) &&
          hasSentence(allText, HIGH_CLEARANCE, HIGH_CLEARANCE_EXCEPTION)),
      vehicleFacts: mentionsVehicleCamping(prose) || parseVehicleLength(prose) !== undefined,
      roadDirections: ROAD_DIRECTIONS.test(directions) || ROUTE_NUMBER.test(directions),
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
    if (hasAny('mentionsHikeAccess')) return hasAny('island') ? null : 'hike';
    if (hasAny('mentionsBoatAccess')) return 'boat';
    if (hasAny('roadDirections', 'nearRoad')) return null;
    if (hasAny('island')) return 'boat';
    return hasAny('possibleShore') ? null : 'hike';
  }
  if (hasAny('mentionsBoatAccess', 'mentionsHikeAccess') && !hasAny('vehicleFacts')) return null;
  if (hasAny('highClearance')) return 'highClearance';
  if (hasAny('island') && !hasAny('vehicleFacts', 'roadDirections')) return null;
  return hasAny('vehicleFacts', 'roadDirections', 'developedCampground') ? 'drive' : null;
}
