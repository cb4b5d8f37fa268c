import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../../test/arbitraries';
import { buildFavorite, buildSiteSummary } from '../../../test/builders';
import { getPlaceId } from '../savedPlace';
import { cleanText } from '../userText';
import { parseGpx } from './parseGpx';
import { planExport } from './planExport';
import { planImport } from './planImport';
import { serializeGpx } from './serializeGpx';

const IMPORTED_AT = '2027-01-10T12:00:00.000Z';
const SITE = buildSiteSummary();
const OWN_SPOT = {
  id: 'spot:a',
  name: 'Creek',
  lat: 40,
  lon: -110,
  note: 'Flat',
  addedAt: '2026-04-02T18:00:00.000Z',
};

const buildWaypoint = (overrides = {}) => ({
  name: SITE.name,
  lat: SITE.lat,
  lon: SITE.lon,
  note: '',
  ...overrides,
});
const exportPlaces = (places) => parseGpx(serializeGpx(planExport(places).flat()));

function runImport(waypoints, savedPlaces = [], sites = [SITE]) {
  const plan = planImport({ waypoints, sites, savedPlaces, importedAt: IMPORTED_AT });
  const placesById = new Map(
    [...savedPlaces, ...plan.changedPlaces].map((place) => [getPlaceId(place), place]),
  );
  return { ...plan, places: [...placesById.values()] };
}

describe('planImport', () => {
  it.each([
    ['its exported id, after a rename and a move', { id: SITE.id, name: 'Old name', lat: 39 }],
    ['its name within 100 m', { lat: SITE.lat + 0.0008 }],
    ['its name in another case', { name: ' JUNIPER  flat' }],
    ['its name when the exported id is gone', { id: 'old-id', state: 'UT' }],
  ])('restores a favorite by %s', (_rule, overrides) => {
    const favorite = buildFavorite({ note: 'Shady' });
    const waypoint = buildWaypoint({ note: favorite.note, addedAt: favorite.addedAt, ...overrides });
    expect(runImport([waypoint]).places).toEqual([favorite]);
  });

  it('matches the nearer of two sites with one name', () => {
    const nearSite = buildSiteSummary({ id: 'site-2', lat: SITE.lat + 0.0005 });
    const { places } = runImport([buildWaypoint({ lat: SITE.lat + 0.0004 })], [], [SITE, nearSite]);
    expect(places.map(getPlaceId)).toEqual(['site-2']);
  });

  it.each([
    ['beyond 100 m', { lat: SITE.lat + 0.001 }],
    ['with another name', { name: 'Creek' }],
    ['with an id that is no usable key', { name: 'Creek', id: '__proto__', state: 'UT' }],
  ])('saves a waypoint %s as a custom waypoint', (_kind, overrides) => {
    expect(runImport([buildWaypoint(overrides)]).places).toEqual([
      expect.objectContaining({ id: expect.stringMatching(/^spot:/), addedAt: IMPORTED_AT }),
    ]);
  });

  it('names a waypoint that has no name', () => {
    expect(runImport([buildWaypoint({ name: '' })]).places[0].name).toBe('Unnamed spot');
  });

  it.each([
    ['a favorite', buildFavorite({ note: 'Shady' })],
    ['a favorite whose site is gone', buildFavorite({ siteId: 'gone', name: 'Mill Creek', note: 'Windy' })],
    ['a custom waypoint', OWN_SPOT],
    ['a custom waypoint named after the site that it is at', { ...OWN_SPOT, ...buildWaypoint() }],
  ])('restores %s from an export', (_kind, place) => {
    expect(runImport(exportPlaces([place])).places).toEqual([place]);
  });

  it('joins notes and keeps the existing date', () => {
    const { places } = runImport(
      [buildWaypoint({ note: 'Windy', addedAt: IMPORTED_AT })],
      [buildFavorite({ note: 'Shady' })],
    );
    expect(places).toEqual([buildFavorite({ note: 'Shady\nWindy' })]);
  });

  it('recognizes a spot whose id another app dropped', () => {
    expect(runImport([{ ...OWN_SPOT, id: undefined }], [OWN_SPOT]).changedPlaces).toEqual([]);
  });

  it('recognizes an imported spot after it was renamed', () => {
    const waypoints = [buildWaypoint({ name: 'WP 001' })];
    const [spot] = runImport(waypoints).places;
    expect(runImport(waypoints, [{ ...spot, name: 'Creek' }]).changedPlaces).toEqual([]);
  });

  it('counts each place once and names the cut notes', () => {
    const goneFavorite = buildFavorite({ siteId: 'gone', name: 'Mill Creek' });
    const waypoints = [
      buildWaypoint(),
      buildWaypoint(),
      buildWaypoint({ name: 'Ridge', note: 'x'.repeat(501) }),
      { ...OWN_SPOT, note: 'Windy' },
      ...exportPlaces([goneFavorite]),
    ];
    expect(runImport(waypoints, [OWN_SPOT, goneFavorite]).summary).toEqual({
      addedFavoriteCount: 1,
      addedWaypointCount: 1,
      updatedNoteCount: 1,
      unchangedCount: 1,
      cutNoteNames: ['Ridge'],
    });
  });

  it('never cuts existing text, and changes nothing the second time', () => {
    const unit = fc.constantFrom('a', 'b', ' ', '\n', '👨‍👩‍👧‍👦', 'c'.repeat(120));
    const note = fc.string({ unit, maxLength: 25, size: 'max' });
    const waypoint = fc
      .record({ name: fc.constantFrom(SITE.name, 'Creek'), note: note.map(cleanText) })
      .map(buildWaypoint);

    fc.assert(
      fc.property(
        note.filter((text) => text.length <= 500),
        fc.array(waypoint),
        (existingNote, waypoints) => {
          const { places } = runImport(waypoints, [buildFavorite({ note: existingNote })]);
          expect(places[0].note.trimStart().startsWith(existingNote.trim())).toBe(true);
          expect(places.every((place) => place.note.length <= 500)).toBe(true);
          expect(runImport(waypoints, places).changedPlaces).toEqual([]);
          expect(runImport(exportPlaces(places), places).changedPlaces).toEqual([]);
        },
      ),
      { ...PROPERTY_OPTIONS, numRuns: 1000 },
    );
  });
});
