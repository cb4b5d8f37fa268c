import { getUnanimousValue } from '../collections';
import { hasSentence, splitSentences } from './sentences';

const NUMBER_WORDS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty'.split(
    ' ',
  );
const NUMBER = String.raw`(?<![\d,.#/$-]|twenty |thirty )\b(\d{1,3}|${NUMBER_WORDS.join('|')})(?: \(\d+\))?`;
const DAYS = String.raw`${NUMBER}[ -]?(?:(?:consecutive|cumulative|accumulated)[ -])?(?:days?|nights?)`;

const STAY_LIMIT_PATTERNS = [
  String.raw`${DAYS},? (?:(?:camping|stay|use|occupancy|max\w*|time) )*(?:limit|max(?:imum)?\b)`,
  String.raw`\b(?:stay limit|camping limit|length of stay(?: in (?:\w+ )?campground)?|(?:camp\w*|stay\w*) (?:\w+ ){0,4}restricted to|no more than a total of|max(?:imum)?\.? stay|limit(?:ed)? (?:of stay|to|of|is)|stay (?:may|can|shall) ?not exceed|(?:camp\w*|stay\w*) (?:\w+ ){0,4}(?:up to|more than|longer than|maximum of)|no longer than)(?: is| of|:| -| =)* ${DAYS}`,
].map((source) => new RegExp(source, 'gi'));
const STAY_LIMIT_FIELD = new RegExp(
  String.raw`(?<!(?:within|in|any|of|per|every) (?:an? |any )?)${DAYS}(?! (?:period|timeframe))|^(\d{1,2})$`,
  'gi',
);

const CAMPSITE_COUNT = new RegExp(
  String.raw`(?<!\b(?:site|sites|highway|hwy|road|route|loop|and|to|or|about|approximately|over) )${NUMBER}[ -](?:(?:single|family|individual|primitive|developed|designated|rustic|dispersed|small|shaded|non-electric|walk-in|tent|overnight|unit|camp|camping|campground|vehicle|semi-developed|boat-in|total|walk in)[ -]){0,3}(?:campsites?|sites?|units?)\b`,
  'gi',
);
const LABELLED_CAMPSITE_COUNT = /\bcamp ?sites: ?(\d{1,3})\b/gi;
const PARTIAL_COUNT =
  /\b(?:(?:\d|one|two|three|four|five|sites?|units?) of the|of (?:these|which|the (?:\w+ )?(?:camp)?(?:sites|units))|additional|remaining|other|another|also|each|per|picnic (?:sites?|units?)|group|only (?:one|\d)|accessible|reserv\w+ sites?|nearby|pull)\b/i;

const MONTHS = 'January February March April May June July August September October November December'.split(
  ' ',
);
const DATE =
  /\b(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?\b|\b(\d{1,2})\/\d{1,2}\b|\b(memorial|labor|columbus) day/gi;
const HOLIDAY_MONTHS: Record<string, string> = { memorial: 'May', labor: 'September', columbus: 'October' };
/** Two dates, one of which may be given as alternatives. More dates describe several periods. */
const MAX_SEASON_DATES = 3;
const ALL_YEAR = /\b(?:year[ -]?(?:round|long)|all year)\b/i;

const PERMIT_REQUIRED =
  /\bpermits? (?:is |are )?required|\b(?:requires?|must (?:have|obtain)) an? (?:\w+ ){0,2}permit/i;
const UNRELATED_PERMIT =
  /\b(?:no|not|(?:camp)?fires?|stoves?|firewood|commercial|groups?|OHV|ATV|ORV|special|fishing|hunting|wilderness|events?|parties|min\w+|boats?|launch|collect\w*|trails?|float\w*)\b/i;

function parseNumber(text: string): number {
  return NUMBER_WORDS.indexOf(text.toLowerCase()) + 1 || Number(text);
}

function findNumbers(text: string, pattern: RegExp): number[] {
  return [...text.matchAll(pattern)]
    .map((match) => parseNumber(match[1] ?? match[2] ?? ''))
    .filter((value) => value > 0);
}

/** Returns the stay limit in days that `prose` states, or undefined when it states none or several. */
export function parseStayLimit(prose: string): number | undefined {
  return getUnanimousValue(STAY_LIMIT_PATTERNS.flatMap((pattern) => findNumbers(prose, pattern)));
}

/** Reads a field that holds only the stay limit. Where the limit varies, the shortest applies. */
export function parseStayLimitField(field: string): number | undefined {
  const limits = findNumbers(field, STAY_LIMIT_FIELD);
  return parseStayLimit(field) ?? (limits.length > 0 ? Math.min(...limits) : undefined);
}

/** Returns the number of campsites only when `description` gives one count, and that count is a total. */
export function parseCampsiteCount(description: string): number | undefined {
  const labelledCount = getUnanimousValue(findNumbers(description, LABELLED_CAMPSITE_COUNT));
  if (labelledCount) return labelledCount;
  const sentences = splitSentences(description).filter((sentence) => sentence.search(CAMPSITE_COUNT) >= 0);
  const isPartial = (sentence: string) =>
    PARTIAL_COUNT.test(sentence.replace(/,? each (?:with|has|of).*/i, '')) ||
    /\b(?:sites?|units?),? (?:and|plus) (?:\d+|a|one|two|three|four|five) (?:[\w/-]+ ){0,3}(?:camp)?(?:sites?|units?)/i.test(
      sentence,
    );
  if (sentences.some(isPartial)) return undefined;
  return getUnanimousValue(sentences.flatMap((sentence) => findNumbers(sentence, CAMPSITE_COUNT)));
}

/** Returns "All year" or a range of months. An opening date alone is not a season. */
export function parseSeason(field: string): string | undefined {
  const months = [...field.matchAll(DATE)].map(([, name, number, holiday]) => {
    if (name) return MONTHS.find((month) => month.toLowerCase().startsWith(name.toLowerCase()));
    return holiday ? HOLIDAY_MONTHS[holiday.toLowerCase()] : MONTHS[Number(number) - 1];
  });
  const [opening, closing] = [months[0], months.at(-1)];
  if (ALL_YEAR.test(field)) return opening === undefined ? 'All year' : undefined;
  if (!opening || !closing || months.length > MAX_SEASON_DATES || /\bclosed\b/i.test(field)) return undefined;
  // "May to June" is the window in which a site opens.
  if ([0, 1].includes(MONTHS.indexOf(closing) - MONTHS.indexOf(opening))) return undefined;
  return opening === 'January' && closing === 'December' ? 'All year' : `${opening} to ${closing}`;
}

export function detectPermitRequirement(prose: string): boolean | undefined {
  return hasSentence(prose, PERMIT_REQUIRED, UNRELATED_PERMIT) || undefined;
}
