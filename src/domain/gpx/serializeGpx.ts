import { XMLBuilder } from 'fast-xml-parser';

import { wrapLongitude } from '../geo';
import { cleanText } from '../userText';
import type { GpxWaypoint } from './gpxFormat';

const builder = new XMLBuilder({ ignoreAttributes: false, format: true, suppressEmptyNode: true });

/** GPX forbids the exponent with which JavaScript prints a number below 1e-6. */
function formatDegrees(degrees: number): string {
  return Math.abs(degrees) < 1e-6 ? degrees.toFixed(9) : String(degrees);
}

/** The keys follow the order of the GPX schema. The builder omits those that are `undefined`. */
function createWaypointElement({ name, lat, lon, note, addedAt, id, state }: GpxWaypoint) {
  return {
    '@_lat': formatDegrees(lat),
    '@_lon': formatDegrees(wrapLongitude(lon)),
    time: addedAt,
    name: cleanText(name),
    desc: cleanText(note) || undefined,
    sym: 'Campground',
    extensions: id && { 'pinyon:savedPlace': { '@_id': id, ...(state && { '@_state': state }) } },
  };
}

/** Writes a GPX 1.1 document. */
export function serializeGpx(waypoints: readonly GpxWaypoint[]): string {
  return builder.build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    gpx: {
      '@_version': '1.1',
      '@_creator': 'Pinyon',
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      '@_xmlns:pinyon': 'urn:app.pinyon:gpx:1',
      wpt: waypoints.map(createWaypointElement),
    },
  });
}
