export const CAMP_NAME = /\bcamp(?:ground|site|ing)?s?\b|\bdispersed\b/i;

const ACRONYM = /^(?:ATV|BLM|CCC|OHV|ORV|RV|KCL|PCT|WMA|USFS|KHTA|BCMT|FVDRA|OK|II|III|IV)$/i;
/** In a mixed-case name, a short upper-case word is an initialism unless it is one of these. */
const SHOUTED_WORD = /^(?:.{4,}|.+'|BIG|OLD|RED|ELK)$/;
const MINOR_WORDS = new Set([
  'a',
  'and',
  'at',
  'by',
  'de',
  'del',
  'du',
  'for',
  'in',
  'la',
  'near',
  'of',
  'on',
  'the',
  'to',
  'tos',
  'with',
]);

/** Abbreviations, recurring misspellings and inverted word order. */
const REWRITES: [RegExp, string][] = [
  [/^(Campground|Horse Camp): (.+)/, '$2 $1'],
  [/^(.+), (Upper and Lower)$/i, '$2 $1'],
  [/ - (?=Recreation Site$)/i, ' '],
  [/^Primitive campsites at (.+)/i, '$1'],
  [/^Primitive Campsite (\D+)/i, '$1 Primitive Campsite'],
  [/^(.+?) (?:- |\()?(Upper|Middle|Lower)(?: Site)?\)?( Campground)?$/i, '$2 $1$3'],
  [/\((North|South|East|West)\)/i, '$1'],
  [/^(.+ River): (\w+ Fork)$/, '$2 $1'],
  [/^Homestead - (.+)/i, '$1 Homestead'],
  [/^Lean.to - (.+)/i, '$1 Lean-to'],
  [/^Cascadia Marine Trail(?: Campsite)? - (.+)/, '$1 Marine Trail Campsite'],
  [/^[\w. ]+ NSR ?- ?/, ''],
  [/, [\w ]+ NF Road\b/, ''],
  [/ "A" & "B"/, ''],
  [/(?<=Area|Campsite)-(?=[A-Z])/, ' - '],
  [/\bJNP\b/, 'Joshua Tree'],
  [/\bxing\b/gi, 'Crossing'],
  [/\btrail head\b/gi, 'Trailhead'],
  [/\bback country (?=camp)/gi, 'Backcountry '],
  [/\b(Mt|St) /g, '$1. '],
  [/\b14 Day Area$/, '14-Day Camping Area'],
  [/\bcampging\b/gi, 'Camping'],
  [/\bprimative\b/gi, 'Primitive'],
  [/\bresevoir\b/gi, 'Reservoir'],
  [/\bmoutain\b/gi, 'Mountain'],
  [/\bjct\b\.?/gi, 'Junction'],
  [/\bRd\b\.?/g, 'Road'],
  [/^FR (?=\d)/i, 'Forest Road '],
  [/\bGrand Is$/, 'Grand Island'],
  [/\bRecreationSite\b/, 'Recreation Site'],
  [/\b(Mt|Mr|St)\.(?=\w)/g, '$1. '],
  [/ ?& ?/g, ' & '],
  [/ --? ?|- /g, ' - '],
  [/ \/ ?|\/ /g, ' / '],
  [/, (?=Campground)/, ' '],
  [/(?<=\w)#/, ' #'],
  [/(?<=Lakes? )NE$/i, 'Northeast'],
  [/(?<=Lake )E$/, 'East'],
  [/(?<=Lake )W$/, 'West'],
  [/\b(\w+ \w+) +\1\b/i, '$1'],
  [/\b(?:cg|campgd|camp ground|campgro|campeground|campgound|campgroud)\b\.?/gi, 'Campground'],
  [/\b(?:camp site|camsite|campsite site)\b/gi, 'Campsite'],
  [/\brec\b\.?/gi, 'Recreation '],
  [/\bth\b/gi, 'Trailhead'],
  [/\b(?:cr|crk|ck)\b\.?/gi, 'Creek'],
  [/\blk\b\.?/gi, 'Lake'],
  [/\bmtn\b\.?/gi, 'Mountain'],
  [/\bmtns\b\.?/gi, 'Mountains'],
  [/\bfk\b\.?/gi, 'Fork'],
  [/\bres\b\.?/gi, 'Reservoir'],
  [/\b(?:disp|despersed|disperseed)\b\.?/gi, 'Dispersed'],
  [/\bDispersed$/i, 'Dispersed Camping'],
  [/\bRecreation +Site (?=Campground$)/i, ''],
  [/^E\.? (?=Fork)/i, 'East '],
  [/^W\.? (?=Fork)/i, 'West '],
  [/^N\.? (?=Fork)/i, 'North '],
  [/^S\.? (?=Fork)/i, 'South '],
];

/** Parentheses hold river miles, districts, codes and remarks; only a direction or position qualifies the name. */
const PARENTHETICAL = /\s*\((?!(?:upper|middle|lower|north|south|east|west)\b[a-z ]{0,10}\))[^)]*\)?/gi;
const DISTRICT_SUFFIX =
  /\s*[-,:]\s*[^-,]*\b(?:ranger district|district|RD|national forest|NF|field office)$/i;
const ANNOTATION =
  /(?<=[a-z]) - \d$|\[[^\]]*\]|^name=|\bCUA\b|\bpoint of interest$|\s?-\s?(?:COE|DNR|USFS|WGF|ND GFD|UMRBNM|free|\w)$|\bLUA_GFP$|\/MM\d+|\bUSFS\b(?= free)|(?<!^)\bfree\b(?= camp|$)/gi;
/** "Elk Flat Campground and Picnic Area" is the campground. */
const SECONDARY_USE =
  /(?<=camp\w*|camping area),? ?(?:and|&|\/) ?(?:picnic|day.use|trailhead|boat|river access|wildlife|backcountry|recreation).*/i;
const INVENTORY_CODE =
  /\b[A-Z]{1,3}\d+[A-Z]?-User Created|^[A-Z]\d+(?:\.\d+)? ?[LRI]$|\b(?:river )?mile(?:post)? \d+(?:\.\d+)?\b|\b\d{3,}-\d+\b|\b[A-Z]{2} \d+-\d+$|^\d+\.\d+ miles?\b|^\d+ mile$|^km \d+/gi;
/** A trailing pitch number or letter, also before a final "Campsite": `Elk Flat 3`, `Elk Flat #3 Campsite`, `Elk Flat 3 B`. */
const PITCH_NUMBER =
  /(?<!\b(?:road|rd|route|highway|hwy|FR|FS|FSR|trail|lock|dam) ?\d*)(?:\s*[-,]?\s*(?:\bsite\s*)?(?:#\s*|\bno\.? ?|\b)(?:[A-Z]{0,2}-?\d{1,3}[A-Za-z]?|(?<=\s)[A-H])(?:\s*(?:[-&,/]|and)\s*#?\d+)*)+(?=(?:\s+(?:campsites?|camp|site))?$)/i;

const GENERIC_WORD =
  /\b(?:camp(?:ground|site|ing|s)?s?|sites?|areas?|recreation(?:al)?|dispersed|primitive|rustic|designated|undeveloped|informal|back ?country|free|forest service|national forest|usfs|blm|overnight|14 day|spots?|the|and|of|at)\b/g;
const DESCRIPTIVE_NAME =
  /^(?:(?:ada|single|double|tent|rv|car|small|large|nice|good|great|flat|open|wild|public|private|walk|hike|boat|in|up|canoe|river|upland|shoreline|roadside|stealth|possible|established|unofficial|unnamed|overflow|only|for|with|no|fee|parking|use|remote|wilderness|boondocking|land|lean|to|yellow|post|hiker|stock|backpack|landing|ramp|bls|[a-z]{1,2}|[a-z]{0,2}\d+[a-z]?)(?: |$))*$|pack out|^no /;

function capitalizeWord(word: string, offset: number, isUpperCaseName: boolean): string {
  if (ACRONYM.test(word)) return word.toUpperCase();
  const lowerCaseWord = word.toLowerCase();
  const isUpperCase = word === word.toUpperCase();
  if (offset > 0 && MINOR_WORDS.has(lowerCaseWord) && (isUpperCaseName || !isUpperCase) && word !== 'La')
    return lowerCaseWord;
  const isShouted = isUpperCase
    ? isUpperCaseName || SHOUTED_WORD.test(word)
    : /\p{Lu}{2}|'S$|.\p{Lu}'$/u.test(word);
  const recased = word.charAt(0).toUpperCase() + (isShouted ? lowerCaseWord : word).slice(1);
  return recased.replace(/^Mc([a-z])/, (_, letter: string) => `Mc${letter.toUpperCase()}`);
}

/** Returns `rawName` without codes and district suffixes, with abbreviations expanded, in title case. */
export function cleanName(rawName: string): string {
  const stripped = rawName
    .replace(PARENTHETICAL, '')
    .replace(DISTRICT_SUFFIX, '')
    .replace(INVENTORY_CODE, '')
    .replace(ANNOTATION, '')
    .replace(SECONDARY_USE, '');
  const isUpperCaseName = stripped === stripped.toUpperCase();
  return REWRITES.reduce((name, [pattern, expansion]) => name.replace(pattern, expansion), stripped)
    .replace(/\s+/g, ' ')
    .replace(/^[\s,:;*-]+|[\s,.:;*-]+$/g, '')
    .replace(/\p{L}[\p{L}']*/gu, (word, offset: number) => capitalizeWord(word, offset, isUpperCaseName));
}

export function removePitchNumber(name: string): string {
  return name.replace(PITCH_NUMBER, '').trim();
}

/** Returns the words that identify a place, or an empty list for a missing or generic name such as "Camp 3". */
export function getNameTokens(rawName: string | undefined): string[] {
  const identifyingText = removePitchNumber(cleanName(rawName ?? ''))
    .normalize('NFD')
    .toLowerCase()
    .replace(/['\p{M}]/gu, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(GENERIC_WORD, '')
    .replace(/\s+/g, ' ')
    .trim();
  return DESCRIPTIVE_NAME.test(identifyingText)
    ? []
    : identifyingText.split(' ').map((token) => token.replace(/(?<=..)s$/, ''));
}
