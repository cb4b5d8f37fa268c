import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../../test/arbitraries';
import { cleanText } from '../userText';
import { parseGpx } from './parseGpx';
import { serializeGpx } from './serializeGpx';

const WAYPOINT = {
  name: 'Rock & Pine <2>',
  lat: 38.5733,
  lon: -109.5498,
  note: 'Shady 🌲\nsecond\u0007 "line"',
};

describe('serializeGpx', () => {
  it('writes valid GPX 1.1, with children in schema order', () => {
    const xml = serializeGpx([{ ...WAYPOINT, addedAt: '2026-06-12T18:00:00.000Z', id: 's1', state: 'UT' }]);

    expect(xml.replace(/>\s+</g, '><').trim()).toBe(
      '<?xml version="1.0" encoding="UTF-8"?>' +
        '<gpx version="1.1" creator="Pinyon" xmlns="http://www.topografix.com/GPX/1/1" xmlns:pinyon="urn:app.pinyon:gpx:1">' +
        '<wpt lat="38.5733" lon="-109.5498"><time>2026-06-12T18:00:00.000Z</time><name>Rock &amp; Pine &lt;2&gt;</name>' +
        '<desc>Shady 🌲\nsecond &quot;line&quot;</desc><sym>Campground</sym>' +
        '<extensions><pinyon:savedPlace id="s1" state="UT"/></extensions></wpt></gpx>',
    );
  });

  it('round-trips markup, line breaks and emoji, and drops a control character', () => {
    expect(parseGpx(serializeGpx([WAYPOINT]))).toEqual([{ ...WAYPOINT, note: 'Shady 🌲\nsecond "line"' }]);
  });

  it('writes no exponent, and a longitude below 180', () => {
    expect(serializeGpx([{ ...WAYPOINT, lat: 1e-7, lon: 180 }])).toContain('lat="0.000000100" lon="-180"');
  });

  it('round-trips any waypoints', () => {
    const markup = fc.constantFrom(
      '&amp;',
      '&#65;',
      '&nbsp;',
      ']]>',
      '<![CDATA[',
      '<!--',
      '</wpt>',
      '\r\n',
      '$&',
      '007',
    );
    const text = fc.string({
      unit: fc.oneof(fc.string({ unit: 'binary', maxLength: 3 }), fc.string(), markup),
    });
    const degrees = (limit) =>
      fc.integer({ min: -limit * 1e7, max: limit * 1e7 - 1 }).map((value) => value / 1e7);
    const date = fc.date({ min: new Date(1), max: new Date('2100-01-01'), noInvalidDate: true });
    const waypoint = fc.record({
      name: text,
      note: text,
      lat: degrees(90),
      lon: degrees(180),
      addedAt: date.map((value) => value.toISOString()),
      id: fc.string({ minLength: 1 }),
    });

    fc.assert(
      fc.property(fc.array(waypoint), (waypoints) => {
        const expected = waypoints.map((item) => ({
          ...item,
          name: cleanText(item.name),
          note: cleanText(item.note),
        }));
        expect(parseGpx(serializeGpx(waypoints))).toEqual(expected);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
