import { anyOf } from '../anyOf';
import { selectMatchingKeys } from '../collections';
import { hasAffirmation, hasSentence } from '../extract/sentences';
import { CAMP_NAME } from '../names/cleanName';
import { hasProperName } from '../names/nameSite';
import {
  getProse,
  isCurrent,
  joinText,
  type ExclusionReason,
  type Place,
  type SourceRecord,
} from '../sourceRecord';

/** These apply to any name. */
const EXCLUDED_NAMES = {
  closed: /\b(?:closed|decommissioned|abandoned|former|historic camp)\b/i,
  'group only': /\bgroup\b|\borganization(?:al)?\b/i,
  'private or youth camp':
    /\b(?:scouts?(?! (?:beach|point|lake|creek))|youth|YMCA|4-H|bible|church camp|private|members|employee|staff|host ?site|outfitters?|administrative|volunteers?)\b/i,
  'not a campsite':
    /\b(?:rest (?:area|stop)|casino|walmart|truck stop|travel (?:center|plaza)|homeless|encampment$|dump station|mobile home|cabela|RV sales|parts &|coffee|retreat$|test site|info site|unloading area)/i,
  'whole area or route': anyOf(
    /\b(?:district|byway|backway|field office|WSA|corridor|system|scenic river|state (?:park|forest))$/,
    /^plan your visit/,
    /\b(?:mountains|mtns\.?)$/,
    /\b(?:wilderness|wilderness (?:study )?area|national (?:forest|monument|grassland))$/,
  ),
} satisfies Partial<Record<ExclusionReason, RegExp>>;

/** These apply to a name that does not also mention camping: "Cabin Creek" and "Elk Picnic Area and Campground" stay. */
const EXCLUDED_NON_CAMP_NAMES = {
  'day use only': /\bday[ -]use\b|\bpicnic (?:area|ground|site)|\b(?:interpretive|observation) site/i,
  'cabin or lookout':
    /\b(?:cabins?|lookout(?: tower)?|guard station|hut|yurt|lodge|chalet)(?: rental| recreation site)?$/i,
} satisfies Partial<Record<ExclusionReason, RegExp>>;

const CLOSURE = anyOf(
  /\b(?:campground|campsite|camp|site|area|facility) (?:is|are|has been|will (?:be|remain)|remains) (?:\w+ly |now )?closed\b/,
  /\b(?:temporarily|permanently|currently) closed/,
  /\bclosed (?:due to|until further|indefinitely|to all camping|to camping$|for (?:the )?(?:20\d\d|renovation|repair|construction))/,
  /^\W*closed\W*$/,
  /\bno longer (?:a campground|open|exists|accessible)/,
  /\bmight be closed/,
);
const PARTIAL_OR_SEASONAL_CLOSURE =
  /\b(?:winter|snow|season(?:al|ally)?|each year|annually|every year|if|when|may be|motor\w*|vehicles|ATVs?|OHVs?|shooting|hunting|fishing|dump station|toilets?|restrooms?|office|caves?|loop|dock|sites? number|boat (?:ramp|launch)|water system|(?:from|between) \w+ \d|(?:nov|dec|oct)\w*)\b/i;
const CAMPING_BAN = anyOf(
  /\bday[ -]use (?:area |site )?only/,
  /\bonly (?:for )?day[ -]use/,
  /\b(?:is|as) a (?:\w+ )?day[ -]use (?:site|area|facility)/,
  /\bno (?:overnight )?camping(?: (?:is )?(?:allowed|permitted|available))?(?: (?:here|at this \w+))?\W*$/,
  /(?<!car |RV |horse )\b(?:overnight )?camping is (?:not (?:allowed|permitted)|prohibited)(?: (?:here|at this \w+))?\W*$/,
  /\bno overnight (?:use|stays?)\W*$/,
);
const PARTIAL_CAMPING_BAN = anyOf(
  /\b(?:there is (?:also )?a day|one|two|\d+) (?:\w+ )?(?:sites?|units?|tables?)\b/,
  /\bthere is (?:also )?a day/,
  /\b(?:also|beach|shelter|pavilion|cabin|portion|boat launch|campground and|miles?)\b/,
);
const GROUP_ONLY = anyOf(
  /\bgroups? (?:use |camping )?only/,
  /\bmembers only/,
  /\bthis (?:is a )?group (?:camp|site)/,
  /^group camp ?(?:site|ground)$|^(?:\w+ ){1,3}group campground and pavil/,
);
const CAMPSITE_DESCRIPTION = anyOf(
  /\b(?:\d+|one|two|three|four|five|six|seven|eight|nine|ten|several) (?:[\w-]+ ){0,2}camp(?:ing |\/picnic )? ?(?:sites?|units|spots)\b/,
  /\b(?:this|the) (?:[\w-]+ ){0,2}campground (?:is|has|offers)/,
  /\bcampsites (?:are|with|have)\b/,
  /\b(?:this is|it has|site features) an? (?:\w+,? ){0,3}(?:camping area|campsite)\b/,
  /\bpicnic and(?:\/or)? camping (?:recreation site|sites)\b/,
  /\bstaging area\b.{0,40}\bavailable for camping/,
  /^primitive camping is available and includes\b/,
);
const LARGE_ACREAGE = /\b\d{1,3},\d{3}[ -]acres?\b/i;
const ACREAGE_OF_OTHER_PLACE = /\b(?:lake|reservoir|fire|forest|wilderness|within|adjacent|near\w*)\b/i;
const AREA_NAME =
  /\b(?:river|mountains|hills|trails?|corridor|monument|conservation area|management area|natural area|scenic area|desert|dunes|badlands|valley|canyon|peaks?|plateau|islands|ACEC|SRMA|OHV|vehicle area|environmental concern)\b(?! (?:recreation site|rec site|staging area|overlook))/i;

function findTextExclusion(record: SourceRecord): ExclusionReason | undefined {
  const { fee, stayLimit, season, directions } = record.text;
  const text = joinText(getProse(record), fee, stayLimit, season);
  if (hasSentence(joinText(text, directions), CLOSURE, PARTIAL_OR_SEASONAL_CLOSURE)) return 'closed';
  if (hasSentence(text, CAMPING_BAN, PARTIAL_CAMPING_BAN)) return 'day use only';
  return hasSentence(text, GROUP_ONLY) ? 'group only' : undefined;
}

function findNameExclusion(name: string): ExclusionReason | undefined {
  const isMatch = (pattern: RegExp) => pattern.test(name);
  return (
    selectMatchingKeys(EXCLUDED_NAMES, isMatch)[0] ??
    (CAMP_NAME.test(name) ? undefined : selectMatchingKeys(EXCLUDED_NON_CAMP_NAMES, isMatch)[0])
  );
}

/** A record from a dataset of mixed content qualifies by its name, or by describing campsites at one spot. */
function describesCampsite(record: SourceRecord): boolean {
  const name = record.name ?? '';
  if (record.isCampsite || CAMP_NAME.test(name)) return true;
  return !AREA_NAME.test(name) && hasAffirmation(record.text.description ?? '', CAMPSITE_DESCRIPTION);
}

/** Summer camps are named "Camp X". So are some backcountry sites, which carry an access tag or an agency record. */
function isYouthCampName(place: Place): boolean {
  return place.every(
    (record) =>
      record.dataset === 'osm' &&
      hasProperName(record) &&
      /^Camp (?!Creek|Lake)/.test(record.name ?? '') &&
      !record.accessSignals?.includes('backcountry') &&
      !record.landType?.match(/BLM|USFS/),
  );
}

/** A page that gives its size in thousands of acres describes an area, unless a record names or types a camp. */
function isLargeArea(records: Place): boolean {
  const hasCampRecord = records.some(
    ({ name = '', kind }) => CAMP_NAME.test(name) || kind === 'campground' || kind === 'recreationSite',
  );
  return (
    !hasCampRecord && hasSentence(records[0]?.text.description ?? '', LARGE_ACREAGE, ACREAGE_OF_OTHER_PLACE)
  );
}

/** A flag that denies individual camping yields to an agency record that lists individual camping at the same place. */
function getFlaggedExclusion({ exclusion }: SourceRecord, records: Place): ExclusionReason | undefined {
  const hasIndividualCamping = records.some((record) => record.dataset !== 'osm' && record.kind);
  const deniesIndividualCamping = exclusion === 'group only' || exclusion === 'not a campsite';
  return deniesIndividualCamping && hasIndividualCamping ? undefined : exclusion;
}

/** Returns why a free place is not a public overnight campsite, or undefined when it is one. */
export function findExclusion(place: Place): ExclusionReason | undefined {
  const currentRecords = place.filter(isCurrent);
  // A nameless neighbour, such as a private pitch, does not speak for a named place.
  const namedRecords = currentRecords.filter(hasProperName);
  const speakingRecords = namedRecords.length > 0 ? namedRecords : currentRecords;

  const reason =
    findNameExclusion(speakingRecords[0]?.name ?? '') ??
    speakingRecords
      .map((record) => getFlaggedExclusion(record, currentRecords) ?? findTextExclusion(record))
      .find(Boolean) ??
    currentRecords
      .filter(({ feeFlag }) => feeFlag === 'free')
      .map((record) => getFlaggedExclusion(record, currentRecords))
      .find(Boolean);
  if (reason) return reason;
  if (isLargeArea(currentRecords)) return 'whole area or route';
  if (isYouthCampName(place)) return 'private or youth camp';

  const bcRecords = currentRecords.filter(({ dataset }) => dataset === 'bc');
  const isCampsite =
    bcRecords.length > 0
      ? bcRecords.some((record) => record.isCampsite || hasAffirmation(getProse(record), CAMP_NAME))
      : currentRecords.some(describesCampsite);
  return isCampsite ? undefined : 'not a campsite';
}
