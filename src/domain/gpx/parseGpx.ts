import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { wrapLongitude } from '../geo';
import { cleanText } from '../userText';
import { checkFileSize, checkWaypointCount, GpxError, type GpxWaypoint } from './gpxFormat';

/** In the parser's ordered output, an element maps its tag name to its children. */
type XmlNode = { '#text'?: string; ':@'?: Record<string, string> } & Record<string, XmlNode[] | undefined>;

const WAYPOINT_START_TAG = /<(?:[\w.-]+:)?wpt[\s>]/g;
const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
const DATE_TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d(?:\.\d{1,3})?)\d*(Z|[+-]\d\d:\d\d)?$/;
const LINE_ENDING_TAGS = ['br', 'div', 'li', 'p'];

const NOT_GPX_MESSAGE = 'This isn’t a GPX file. Choose a file whose name ends in .gpx.';

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  trimValues: false,
  // Also enables numeric character references, such as `&#233;`.
  htmlEntities: true,
  stopNodes: ['gpx.trk', 'gpx.rte'],
});

function findElement(nodes: XmlNode[], tagName: string): XmlNode | undefined {
  return nodes.find((node) => tagName in node);
}

function getChildren(nodes: XmlNode[], tagName: string): XmlNode[] {
  return findElement(nodes, tagName)?.[tagName] ?? [];
}

/** Includes the text of nested markup, which some apps put in a description. */
function getTextContent(nodes: XmlNode[]): string {
  return nodes
    .map((node) => {
      const text = node['#text'] ?? getTextContent(Object.values(node).find(Array.isArray) ?? []);
      return LINE_ENDING_TAGS.some((tagName) => tagName in node) ? `${text}\n` : text;
    })
    .join('');
}

/** Returns `NaN` unless `text` is a decimal number. */
function parseDegrees(text = ''): number {
  return DECIMAL.test(text.trim()) ? Number(text.replace(',', '.')) : NaN;
}

/** GPX times are UTC unless they state an offset. Some apps write 1970 or year 1 for an unknown time. */
function parseTime(text: string): string | undefined {
  const [, date, time, offset = 'Z'] = DATE_TIME.exec(text) ?? [];
  const timeMs = Date.parse(`${date}T${time}${offset}`);
  return timeMs > 0 ? new Date(timeMs).toISOString() : undefined;
}

/** Apps write a note to `desc`, to `cmt` or to both. */
function combineNotes(description: string, comment: string): string {
  if (description.includes(comment)) return description;
  return comment.includes(description) ? comment : `${description}\n${comment}`;
}

function readWaypoint({ wpt: children = [], ':@': attributes }: XmlNode, index: number): GpxWaypoint {
  const readText = (tagName: string) => cleanText(getTextContent(getChildren(children, tagName)));
  const name = readText('name');
  const lat = parseDegrees(attributes?.lat);
  const lon = parseDegrees(attributes?.lon);
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
    const label = name === '' ? '' : ` (${name})`;
    throw new GpxError(
      `Waypoint ${index + 1}${label} has no valid latitude and longitude. Fix or delete it, then try again.`,
    );
  }

  const addedAt = parseTime(readText('time'));
  const { id, state } = findElement(getChildren(children, 'extensions'), 'savedPlace')?.[':@'] ?? {};
  return {
    name,
    lat,
    lon: wrapLongitude(lon),
    note: combineNotes(readText('desc'), readText('cmt')),
    ...(addedAt && { addedAt }),
    ...(id && { id }),
    ...(state && { state }),
  };
}

function checkFileType(xml: string): void {
  if (xml === '') throw new GpxError('This file is empty.');
  if (/<([\w.-]+:)?gpx[\s>/]/.test(xml)) return;
  if (/<([\w.-]+:)?kml[\s>]/.test(xml)) {
    throw new GpxError('This is a KML file, and Pinyon reads GPX. Export it again as GPX.');
  }
  if (xml.startsWith('PK')) {
    throw new GpxError(
      'This is a ZIP or KMZ archive, and Pinyon reads GPX. Unzip it, or export it again as GPX.',
    );
  }
  if (xml.includes('g\0p\0x\0')) throw new GpxError('This file is saved as UTF-16. Save it again as UTF-8.');
  throw new GpxError(NOT_GPX_MESSAGE);
}

function checkSyntax(xml: string): void {
  const result = XMLValidator.validate(xml);
  if (result === true) return;
  throw new GpxError(
    /<\/([\w.-]+:)?gpx\s*>/.test(xml)
      ? `This file is damaged at line ${result.err.line}. Export it again.`
      : 'This file is incomplete: it ends partway through. Download or export it again.',
  );
}

/** Reads the waypoints of a GPX 1.0 or 1.1 document. Throws a `GpxError` that names why a file is refused. */
export function parseGpx(xml: string): GpxWaypoint[] {
  checkFileSize(xml.length);
  const trimmedXml = xml.trim();
  checkFileType(trimmedXml);
  checkWaypointCount(trimmedXml.match(WAYPOINT_START_TAG)?.length ?? 0);
  checkSyntax(trimmedXml);

  const root = findElement(parser.parse(trimmedXml), 'gpx')?.gpx;
  if (root === undefined) throw new GpxError(NOT_GPX_MESSAGE);
  const waypoints = root.filter((node) => 'wpt' in node).map(readWaypoint);
  if (waypoints.length === 0 && root.some((node) => 'trk' in node || 'rte' in node)) {
    throw new GpxError(
      'This file has only tracks or routes. Pinyon imports waypoints, so export those instead.',
    );
  }
  return waypoints;
}
