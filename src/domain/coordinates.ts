import type { Coordinate } from './geo';

interface Angle {
  degrees: number;
  /** `n`, `s`, `e` or `w`. */
  hemisphere: string | undefined;
}

const MAX_TEXT_LENGTH = 2000;

/** Each captures the pair of a `geo:` URI or a map link. The link's marker precedes the center of its view. */
const LINK_PATTERNS = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /[?&]mlat=(-?[\d.]+)&mlon=(-?[\d.]+)/,
  /(?:[?&](?:q|query|coordinate|destination|daddr|pin)=|\/(?:place|search)\/)([+-]?[\d.]+),\+?(-?[\d.]+)/,
  /(?:^geo:|\/@|[?&#]ll=)([+-]?[\d.]+),\+?(-?[\d.]+)(?![\d.]|\?q=)/,
  /#map=[\d.]+\/(-?[\d.]+)\/(-?[\d.]+)/,
];

/** A pair inside other text, as in a shared "name — lat, lon". Three decimals set it apart from road numbers. */
const EMBEDDED_PAIR = /(?:^|[ (:"])(-?\d+\.\d{3,}), ?(-?\d+\.\d{3,})/g;
const HEMISPHERE_LETTER = /\d[ °]*[nsew]\b|(?:^|[ ,])[nsew] ?\d/;

const LONGITUDE_LABEL_FIRST = /\b(?:lon(?:g|gitude)?|lng)\b.*\blat(?:itude)?\b/s;

/** Maps what keyboards, word processors and websites produce to the symbols that the patterns below read. */
const REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  [/[−‐‑‒–—]/g, '-'],
  [/\s*(?:[°º˚*]|deg(?:rees)?)/g, '°'],
  [/[’‘′´`]/g, "'"],
  [/[”“″]|''/g, '"'],
  [/\b(?:lat(?:itude)?|lon(?:g|gitude)?|lng|gps|coordinates)\b\.?\s*[:=]?/g, ' '],
  [/\b(?:(n)orth|(s)outh|(e)ast|(w)est)\b/g, '$1$2$3$4'],
  [/(\d)d ?(\d+)m ?([\d.]+)s/g, '$1 $2 $3'],
  [/(\d)[-:](\d+)[-:]([\d.]+ ?[nsew])/g, '$1 $2 $3'],
  [/[()[\]\u200b-\u200f\u202a-\u202e]|[.,]\s*$/g, ' '],
  [/[;/|&，]/g, ' , '],
  [/, *- +/g, ', -'],
  [/(\.\d{3,})-/g, '$1 -'],
];

/** Each captures the two angles of a space-separated token list. */
const PAIR_PATTERNS = [
  /^(.+) , (.+)$/,
  /^([nsew] .+) ([nsew] .+)$/,
  /^(.+ [nsew]) (.+ [nsew])$/,
  /^(\S+) (\S+)$/,
  /^(\S+ \S+) (\S+ \S+)$/,
  /^(\S+ \S+ \S+) (\S+ \S+ \S+)$/,
];

/** Captures the leading hemisphere, sign, degrees, minutes, seconds and trailing hemisphere. */
const ANGLE_PATTERN = /^(?:([nsew]) )?([+-]?)([\d.]+)°?(?: ([\d.]+)'?(?: ([\d.]+)"?)?)?(?: ([nsew]))?$/;

function parseAngle(text: string): Angle | null {
  const match = ANGLE_PATTERN.exec(text);
  if (match === null) return null;
  const [, leadingHemisphere, sign, degreesText, minutesText, secondsText, trailingHemisphere] = match;
  const hemisphere = leadingHemisphere ?? trailingHemisphere;
  const degrees = Number(degreesText);
  const minutes = Number(minutesText ?? 0);
  const seconds = Number(secondsText ?? 0);

  const hasMisplacedFraction =
    (minutesText !== undefined && !Number.isInteger(degrees)) ||
    (secondsText !== undefined && !Number.isInteger(minutes));
  const hasConflictingSigns =
    (leadingHemisphere !== undefined && trailingHemisphere !== undefined) ||
    (sign === '-' && (hemisphere === 'n' || hemisphere === 'e'));
  if (hasMisplacedFraction || hasConflictingSigns || minutes >= 60 || seconds > 60) return null;

  const magnitude = degrees + minutes / 60 + seconds / 3600;
  const isNegative = sign === '-' || hemisphere === 's' || hemisphere === 'w';
  return { degrees: isNegative && magnitude > 0 ? -magnitude : magnitude, hemisphere };
}

function isLatitude({ hemisphere }: Angle): boolean {
  return hemisphere === 'n' || hemisphere === 's';
}

function isLongitude({ hemisphere }: Angle): boolean {
  return hemisphere === 'e' || hemisphere === 'w';
}

function combineAngles(first: Angle, second: Angle, isLongitudeFirst: boolean): Coordinate | null {
  const isSwapped = isLongitudeFirst || isLongitude(first) || isLatitude(second);
  const [lat, lon] = isSwapped ? [second, first] : [first, second];
  const isValid =
    !isLongitude(lat) && !isLatitude(lon) && Math.abs(lat.degrees) <= 90 && Math.abs(lon.degrees) <= 180;
  return isValid ? { lat: lat.degrees, lon: lon.degrees } : null;
}

/** The latitude comes first unless `isLongitudeFirst` or a hemisphere letter says otherwise. */
function parsePair(text: string, isLongitudeFirst = false): Coordinate | null {
  // Bare whole numbers, such as "38 109", are more likely to be part of a name.
  if (!/[.°nsew+-]/.test(text)) return null;
  const tokens = text.match(/[+-]?[\d.]+[°'"]?|\S/g)?.join(' ') ?? '';
  const [, firstText = '', secondText = ''] =
    PAIR_PATTERNS.find((pattern) => pattern.test(tokens))?.exec(tokens) ?? [];
  const first = parseAngle(firstText);
  const second = parseAngle(secondText);
  return first && second && combineAngles(first, second, isLongitudeFirst);
}

function parseLink(text: string): Coordinate | null {
  const decodedText = text.replaceAll('%2c', ',').replaceAll('%20', '+');
  const match = LINK_PATTERNS.find((pattern) => pattern.test(decodedText))?.exec(decodedText);
  return match ? parsePair(`${match[1]}°, ${match[2]}°`) : null;
}

function parsePlainText(text: string): Coordinate | null {
  const isLongitudeFirst = LONGITUDE_LABEL_FIRST.test(text);
  const normalizedText = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
  // A hyphen between digits joins the parts of a road number, as in "12-14".
  const wholePair = /\d-\d/.test(normalizedText)
    ? null
    : (parsePair(normalizedText, isLongitudeFirst) ??
      parsePair(normalizedText.replace(/(\d),(\d)/g, '$1.$2'), isLongitudeFirst));
  if (wholePair) return wholePair;

  // The pattern omits hemisphere letters, so it would misread a pair that has them.
  if (HEMISPHERE_LETTER.test(normalizedText)) return null;
  const [match, secondMatch] = normalizedText.matchAll(EMBEDDED_PAIR);
  return match && !secondMatch ? parsePair(`${match[1]}, ${match[2]}`, isLongitudeFirst) : null;
}

/** Reads decimal degrees, degrees and minutes, or degrees, minutes and seconds, also from a map link. */
export function parseCoordinates(text: string): Coordinate | null {
  if (text.length > MAX_TEXT_LENGTH || !/\d/.test(text)) return null;
  const lowercaseText = text.trim().toLowerCase();
  return parseLink(lowercaseText) ?? parsePlainText(lowercaseText);
}
