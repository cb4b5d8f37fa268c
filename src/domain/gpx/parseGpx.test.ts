import { GpxError } from './gpxFormat';
import { parseGpx } from './parseGpx';

const DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';
const wrapInGpx = (body) =>
  `${DECLARATION}<gpx version="1.1" creator="Test" xmlns="http://www.topografix.com/GPX/1/1">\n${body}\n</gpx>\n`;
const createWpt = (children) => `<wpt lat="38.5" lon="-109.5">${children}</wpt>`;

const CLEAN_WPT = createWpt('\n<name>Cañon Flat</name>\n<desc>Shady\nQuiet</desc>\n');
const CLEAN_FILE = wrapInGpx(CLEAN_WPT);
const EXPECTED = { name: 'Cañon Flat', lat: 38.5, lon: -109.5, note: 'Shady\nQuiet' };
const TRACK = '<trk><name>Drive</name><trkseg><trkpt lat="1" lon="2"/></trkseg></trk>';

describe('parseGpx', () => {
  it.each([
    ['exactly one waypoint', CLEAN_FILE],
    ['GPX 1.0', CLEAN_FILE.replace('"1.1"', '"1.0"').replace('GPX/1/1', 'GPX/1/0')],
    ['a byte-order mark', `\ufeff${CLEAN_FILE}`],
    ['blank lines before the declaration', `\n\n${CLEAN_FILE}`],
    ['no declaration', CLEAN_FILE.replace(DECLARATION, '')],
    ['CRLF', CLEAN_FILE.replaceAll('\n', '\r\n')],
    ['CDATA', CLEAN_FILE.replace('Shady\nQuiet', '\n <![CDATA[Shady\nQuiet]]>\n')],
    ['lon before lat', CLEAN_FILE.replace('lat="38.5" lon="-109.5"', "lon='-109.5' lat='38.5'")],
    ['decimal commas', CLEAN_FILE.replace('38.5', '38,5').replace('109.5', '109,5')],
    ['character references', CLEAN_FILE.replace('ñ', '&#241;').replace('Shady\n', 'Shady&#xD;&#xA;')],
    ['a namespace prefix', CLEAN_FILE.replace(/<(\/?)(?=\w)/g, '<$1g:').replace('xmlns', 'xmlns:g')],
    ['a track beside the waypoint', wrapInGpx(CLEAN_WPT + TRACK)],
    ['the note in cmt', CLEAN_FILE.replaceAll('desc', 'cmt')],
    ['the same note in cmt and desc', CLEAN_FILE.replace('<desc>', '<cmt>Shady\nQuiet</cmt><desc>')],
    [
      'different text in cmt and desc',
      CLEAN_FILE.replace('<desc>Shady\nQuiet', '<cmt>Quiet</cmt><desc>Shady'),
    ],
    ['markup in the description', CLEAN_FILE.replace('Shady\nQuiet', '<b>Shady</b><br/>Quiet')],
    ['paragraphs in the description', CLEAN_FILE.replace('Shady\nQuiet', '<p>Shady</p><p>Quiet</p>')],
    ['a zero time', CLEAN_FILE.replace('<name>', '<time>1970-01-01T00:00:00Z</time><name>')],
    ['an unreadable time', CLEAN_FILE.replace('<name>', '<time>last June</time><name>')],
  ])('reads a file with %s', (_kind, xml) => {
    expect(parseGpx(xml)).toEqual([EXPECTED]);
  });

  it.each(['007', '1e3', 'true', '0x1F'])('keeps the name %s as text', (name) => {
    expect(parseGpx(wrapInGpx(createWpt(`<name>${name}</name>`)))[0].name).toBe(name);
  });

  it('reads every waypoint despite extensions with an undeclared prefix', () => {
    const wpt = createWpt(
      '<name>A</name><extensions><gpxx:Ext><gpxx:name>B</gpxx:name></gpxx:Ext></extensions>',
    );
    expect(parseGpx(wrapInGpx(wpt + wpt)).map(({ name }) => name)).toEqual(['A', 'A']);
  });

  it.each([
    '2026-06-12T18:00:00Z',
    '2026-06-12T12:00:00-06:00',
    '2026-06-12T18:00:00',
    '2026-06-12T18:00:00.0000000Z',
  ])('reads the time %s', (time) => {
    expect(parseGpx(wrapInGpx(createWpt(`<time>${time}</time>`)))[0].addedAt).toBe(
      '2026-06-12T18:00:00.000Z',
    );
  });

  it('reads exactly 10,000 waypoints', () => {
    expect(parseGpx(wrapInGpx(createWpt('<name>A &amp; B</name>').repeat(10_000)))).toHaveLength(10_000);
  });

  it.each([
    ['tracks only', wrapInGpx(TRACK), 'only tracks or routes'],
    ['KML', `${DECLARATION}<kml xmlns="http://www.opengis.net/kml/2.2"><Document/></kml>`, 'KML'],
    ['a KMZ archive', 'PK\u0003\u0004doc.kml', 'KMZ'],
    ['a truncated file', CLEAN_FILE.slice(0, -20), 'incomplete'],
    ['a file truncated between waypoints', CLEAN_FILE.replace('</gpx>', ''), 'incomplete'],
    ['a mismatched tag', CLEAN_FILE.replace('</name>', '</nam>'), 'damaged at line 4'],
    ['an empty file', ' \n', 'empty'],
    ['CSV', 'name,lat,lon\nA,38.5,-109.5', 'isn’t a GPX file'],
    ['UTF-16', Buffer.from(CLEAN_FILE, 'utf16le').toString('latin1'), 'UTF-16'],
    ['swapped coordinates', CLEAN_FILE.replace('38.5', '-109.5'), 'Waypoint 1 (Cañon Flat)'],
    ['a blank latitude', CLEAN_FILE.replace('38.5', ''), 'no valid latitude'],
    ['10,001 waypoints', wrapInGpx(createWpt('').repeat(10_001)), 'the limit is 10,000'],
    ['over 10 MB', CLEAN_FILE.padEnd(10 * 1024 * 1024 + 1), '10 MB limit'],
  ])('refuses %s and names the cause', (_kind, xml, expectedMessage) => {
    expect(() => parseGpx(xml)).toThrow(GpxError);
    expect(() => parseGpx(xml)).toThrow(expectedMessage);
  });
});
