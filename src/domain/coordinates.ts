import type { Coordinate } from './geo';

interface Angle {
  degrees: number;
  /** `n`, `s`, `e` or `w`. */
  hemisphere: string | undefined;
}

const MAX_TEXT_LENGTH = 2000;

/** The decimal pair in a `geo:` URI or a map link. A `q=` pair wins, because `geo:0,0?q=…` is common. */
const LINK_PATTERNS = [
  /^(?:geo|https?):.*[?&](?:q|query|ll|coordinate)=([+-]?[\d.]+)(?:,|%2c)\+?(-?[\d.]+)/,
  /^(?:geo:|https?:.*\/@)([+-]?[\d.]+),([+-]?[\d.]+)(?![\d.]|\?q=)/,
];

/** Maps what keyboards, word processors and websites produce to the symbols that the patterns below read. */
const REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  [/[−‐‑‒–—]/g, '-'],
  [/\s*(?:[°º˚]|deg(?:rees)?)/g, '°'],
  [/[’‘′´`]/g, "'"],
  [/[”“″]|''/g, '"'],
  [/\b(?:lat(?:itude)?|lon(?:g|gitude)?|lng|gps)\b\.?\s*[:=]?/g, ' '],
  [/\b(?:(n)orth|(s)outh|(e)ast|(w)est)\b/g, '$1$2$3$4'],
  [/[()[\]\u200b-\u200f\u202a-\u202e]|\.\s*$/g, ' '],
  [/[;/，]/g, ' , '],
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

/** The latitude comes first unless a hemisphere letter says otherwise. */
function combineAngles(first: Angle, second: Angle): Coordinate | null {
  const [lat, lon] = isLongitude(first) || isLatitude(second) ? [second, first] : [first, second];
  const isValid =
    !isLongitude(lat) && !isLatitude(lon) && Math.abs(lat.degrees) <= 90 && Math.abs(lon.degrees) <= 180;
  return isValid ? { lat: lat.degrees, lon: lon.degrees } : null;
}

function parsePair(text: string): Coordinate | null {
  // Bare whole numbers, such as "38 109", are more likely to be part of a name.
  if (!/[.°nsew+-]/.test(text)) return null;
  const tokens = text.match(/[+-]?[\d.]+[°'"]?|\S/g)?.join(' ') ?? '';
  const [, firstText = '', secondText = ''] =
    PAIR_PATTERNS.find((pattern) => pattern.test(tokens))?.exec(tokens) ?? [];
  const first = parseAngle(firstText);
  const second = parseAngle(secondText);
  return first && second && combineAngles(first, second);
}

/** Reads decimal degrees, degrees and minutes, or degrees, minutes and seconds, also from a map link. */
export function parseCoordinates(text: string): Coordinate | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const lowercaseText = text.trim().toLowerCase();
  const link = LINK_PATTERNS.find((pattern) => pattern.test(lowercaseText))?.exec(lowercaseText);
  if (link) return parsePair(`${link[1]}°, ${link[2]}°`);

  const plainText = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    lowercaseText,
  );
  // A hyphen between digits joins the parts of a road number, as in "12-14".
  if (/\d-\d/.test(plainText)) return null;
  return parsePair(plainText) ?? parsePair(plainText.replace(/(\d),(\d)/g, '$1.$2'));
}
