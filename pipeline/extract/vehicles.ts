import { anyOf } from '../anyOf';
import { hasAffirmation, hasSentence, splitSentences } from './sentences';

export const BIG_RIG_LENGTH_FT = 35;
const PLAUSIBLE_LENGTH_FT = { min: 12, max: 80 };

const VEHICLE = String.raw`(?:trailers?|RV'?s?|motor ?homes?|vehicles?|campers?|spurs?)`;
const FEET = String.raw`(?:'|[ -]?(?:feet|foot|ft)\b)`;
const LENGTH_PATTERNS = [
  String.raw`\b${VEHICLE}\b(?:(?!\b(?:within|from|elevation|water)\b)[^\d]){0,55}\b(\d{2})${FEET}(?! (?:from|of|away|wide|apart|x|by)\b)`,
  String.raw`(?<![\d,.])\b(\d{2})${FEET}\.? (?:long |max(?:imum)? |camp |travel )?${VEHICLE}`,
  String.raw`\b${VEHICLE} (?:length|size)(?: limit)?(?: is| of|:)? (\d{2})\b`,
].map((source) => new RegExp(source, 'gi'));

const OTHER_DIMENSION = /\b(?:boats?|height|tall|width)\b/i;

const RIG = String.raw`(?:(?<!boat |horse |stock )trailers?|RV'?s?|motor ?homes?|towing|(?:large|larger|long|oversized?) (?:vehicles|rigs|(?:camping )?units)|big rigs?|fifth.wheels?|recreational vehicles)`;
const WARNING = new RegExp(
  [
    String.raw`\b(?:not (?:be )?(?:\w+ )?(?:recommend\w*|suit\w+|advis\w+|designed|accessible|appropriate|accommodate)|unsuitable|too (?:small|narrow|tight|steep|rough)|difficult|prohibitive|tight turn\w*|no room|not much room|not (?:quite )?(?:large|big) enough|limited (?:room|space|turn\w*))\b.{0,70}\b${RIG}\b`,
    String.raw`\b${RIG}\b.{0,60}\b(?:not (?:be )?(?:\w+ )?(?:recommend\w*|advis\w+|allowed|permitted|suit\w+)|discouraged|prohibited|difficult|challenging|should (?:not|avoid))`,
    String.raw`\bno (?:large |long |camp |travel )?${RIG}\b(?! (?:dump|hook|sani|waste|water|facilit|park|turn))`,
    String.raw`\b(?:only|best|suit\w+|room) (?:\w+ ){0,5}small(?:er)? (?:camp(?:er|ing)? )?${RIG}\b`,
    String.raw`\b(?:room|space) for (?:large )?${RIG}.{0,30} is limited|(?<!walk in, )\btents? (?:camping |sites )?only$`,
  ].join('|'),
  'i',
);
const BIG_RIG_WELCOME = anyOf(
  /\b(?:accommodat\w+|suitable for|room for|enough for|space for|access(?:ible)? (?:to|for|by)|fits?) (?:\w+,? ){0,3}(?:large|larger|big|any size|all sizes? of) (?:camp |travel |sized |campers and )?(?:RV'?s?|rigs?|motor ?homes?|trailers)/,
  /\bbig[ -]rig friendly/,
  /\bRV'?s? of (?:any|all) (?:size|length)/,
);
const VEHICLE_CAMPING =
  /\b(?:RV'?s?|big rigs?|motor ?homes?|(?<!boat )trailers?|truck campers?|car camping|drive-(?:in|up)|pull[ -]?(?:through|thru)s?|vehicle (?:pads?|units?|sites?|access)|2WD|2 ?wheel drive|two.wheel drive)\b/i;

export function isPlausibleLength(lengthFt: number): boolean {
  return lengthFt >= PLAUSIBLE_LENGTH_FT.min && lengthFt <= PLAUSIBLE_LENGTH_FT.max;
}

/** Returns the shortest vehicle length limit that `text` states, in feet. */
export function parseVehicleLength(text: string): number | undefined {
  const lengths = splitSentences(text)
    .filter((sentence) => !OTHER_DIMENSION.test(sentence))
    .flatMap((sentence) => LENGTH_PATTERNS.flatMap((pattern) => [...sentence.matchAll(pattern)]))
    .map((match) => Number(match[1]))
    .filter(isPlausibleLength);
  return lengths.length > 0 ? Math.min(...lengths) : undefined;
}

/** A warning that names a length of 35 ft or more is a limit, not a warning against big rigs. */
export function hasTrailerWarning(text: string): boolean {
  return splitSentences(text).some(
    (sentence) => WARNING.test(sentence) && (parseVehicleLength(sentence) ?? 0) < BIG_RIG_LENGTH_FT,
  );
}

export function welcomesBigRigs(text: string): boolean {
  return hasAffirmation(text, BIG_RIG_WELCOME);
}

export function mentionsVehicleCamping(text: string): boolean {
  return hasSentence(text, VEHICLE_CAMPING, /\b(?:no|not|trailhead|launch|ramp|dump)\b/i);
}
