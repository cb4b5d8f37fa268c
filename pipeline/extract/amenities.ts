import { anyOf } from '../anyOf';
import { getUnanimousValue } from '../collections';
import { detectFeature, hasSentence } from './sentences';

const NEGATIVE_FIELD = /^(?:no|none|n|not available|not provided|closed)\b(?!\/a)/i;
const OFF_SITE_FIELD = /\b(?:nearby|neighboring|miles?|visitor center|trailheads?|available at|yes,? at)\b/i;

const UNDRINKABLE_FIELD = anyOf(
  /\b(?:non-? ?potable|not (?:for drinking|potable|available|near|readily|tested)|no (?:\w+ )?(?:drinking|potable)|not offer|bring|treat\w*|filter\w*|boil\w*|purif\w+|horses|livestock|stock)\b/,
  /^(?:stream|creek|river|lake)s?\W*$/,
);
const DRINKABLE_FIELD = /^yes\b|\b(?:potable|drinking|hand ?pump\w*|faucets?|spigots?|piped|pressurized)\b/i;
const DRINKING_WATER =
  /\b(?:potable|drinking|drinkable)(?: drinking)? water\b|\bhand[ -]?pump(?:ed)?(?: for)? water\b/i;
const NO_WATER = anyOf(
  /\bno (?:running )?water(?! (?:hook|ski|access|craft|front|source|for))\b/,
  /\bwater (?:is|and \w+ services? are) not (?:available|provided|potable)/,
  /\bbring (?:your own|plenty of|all(?: your)?) (?:drinking |potable )?water/,
  /\bno (?:facilities|amenities)\b/,
  /\bthere are no services?\b/,
);
const CONDITION = /\b(?:if|when|after|during|outside|winter|off.season|other|additional)\b/i;
const TREATMENT = /\b(?:treat\w*|filter\w*|boil\w*|purif\w+)\b/i;

const TOILET =
  /\b(?:toilets?(?! paper)|toliets?|rest ?rooms?|outhouses?|privy|privies|latrines?|bathrooms?)\b/i;
const TOILET_FIELD =
  /^yes\b|\b(?:vault|pit|flush|composting|portable|porta|toilets?|outhouses?|restrooms?)\b/i;
const NO_FACILITIES =
  /\bno (?:developed )?(?:facilities|amenities)\b(?! (?:other|except|besides|beyond|for))/i;
const OWN_TOILET = anyOf(
  /\b(?:portable|chemical|personal) toilets?\b.{0,40}\b(?:required|must)/,
  /\b(?:must|required?)\b.{0,40}toilet/,
);

const FIRE_RING = /\b(?:camp)?fire[ -]?(?:rings?|pits?|grates?|grills?|places?|circles?)\b/i;
const FIRE_PERMISSION = /\b(?:camp)?fires (?:are )?(?:only )?(?:allowed|permitted)\b/i;
const FIRE_BAN = anyOf(
  /\bno (?:open |wood |ground )?(?:camp ?)?fires\b/,
  /\b(?:camp)?fires (?:are )?(?:not (?:allowed|permitted)|prohibited)/,
);
const TEMPORARY_FIRE_BAN = /\bstage (?:\d|I+) /i;
const PARTIAL_BAN =
  /\b(?:outside|except|during|when|if|within|unless|above|may|from|between|only|other than|beach|swim\w*|buildings?|trails?|pads?|unleashed|unattended)\b/i;

const TABLE = /\b(?:picnic tables?|tables)\b/i;
const PET_BAN = /\bno (?:dogs|pets)\b|\b(?:dogs|pets) (?:are )?(?:not (?:allowed|permitted)|prohibited)/i;
const PET_PERMISSION =
  /\b(?:dogs?|pets?)\b.{0,40}\b(?:leash\w*|allowed|welcome|restrained)|\bleashed (?:dogs|pets)/i;
const TENT_BAN = anyOf(
  /\bno tents?(?: camping)?\b(?! (?:pads?|platforms?))/,
  /\btents?(?: camping)? (?:is |are )?(?:not (?:allowed|permitted)|prohibited)/,
  /\bhard-sided (?:\w+ ){0,2}only/,
);
const TENT_USE = /\btent(?:s|ing| (?:sites?|pads?|camp\w*|only|spaces?|platforms?))\b/i;

/** Reads a field that answers "is there drinking water?". */
export function parseWaterField(field: string): boolean | undefined {
  if (NEGATIVE_FIELD.test(field) || UNDRINKABLE_FIELD.test(field)) return false;
  return (DRINKABLE_FIELD.test(field) && !OFF_SITE_FIELD.test(field)) || undefined;
}

/** Reads a field that answers "is there a toilet?". */
export function parseToiletField(field: string): boolean | undefined {
  if (NEGATIVE_FIELD.test(field)) return false;
  return (TOILET_FIELD.test(field) && !OFF_SITE_FIELD.test(field)) || undefined;
}

export function detectWater(prose: string): boolean | undefined {
  const drinkingWater = detectFeature(prose, DRINKING_WATER);
  return getUnanimousValue([
    drinkingWater && hasSentence(prose, TREATMENT) ? undefined : drinkingWater,
    hasSentence(prose, NO_WATER, CONDITION) ? false : undefined,
  ]);
}

export function detectToilets(prose: string): boolean | undefined {
  if (hasSentence(prose, OWN_TOILET)) return undefined;
  return (
    detectFeature(prose, TOILET) ??
    (hasSentence(prose, NO_FACILITIES, CONDITION) && !TOILET.test(prose) ? false : undefined)
  );
}

export function hasFireRings(prose: string): boolean {
  return detectFeature(prose, FIRE_RING) === true;
}

export function detectFire(prose: string): boolean | undefined {
  if (hasSentence(prose, FIRE_BAN, PARTIAL_BAN)) return TEMPORARY_FIRE_BAN.test(prose) ? undefined : false;
  return hasFireRings(prose) || detectFeature(prose, FIRE_PERMISSION) === true || undefined;
}

export function detectPets(prose: string): boolean | undefined {
  if (hasSentence(prose, PET_BAN, PARTIAL_BAN)) return false;
  return hasSentence(prose, PET_PERMISSION, PET_BAN) || undefined;
}

export function detectTents(prose: string): boolean | undefined {
  if (hasSentence(prose, TENT_BAN)) return false;
  return detectFeature(prose, TENT_USE) === true || undefined;
}

export function detectTables(prose: string): boolean | undefined {
  return detectFeature(prose, TABLE);
}
