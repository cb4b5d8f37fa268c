import { buildRecord } from '../testing/buildRecord';
import { extractFacts } from './extractFacts';

it('leaves every fact null without evidence', () => {
  expect(extractFacts([buildRecord('osm')])).toMatchObject({
    water: null,
    toilets: null,
    bigRig: null,
    tent: null,
    pets: null,
    fire: null,
    accessMode: null,
    stayLimitDays: null,
  });
});

it('prefers a current agency record to OpenStreetMap and the 2016 pages', () => {
  const place = [
    buildRecord('usfsInventory', { text: { water: 'None' } }),
    buildRecord('osm', { facts: { water: true } }),
    buildRecord('usfsArchive', { text: { water: 'Potable' } }),
  ];
  expect(extractFacts(place).water).toBe(false);
});

it('leaves a fact null when current agency records disagree', () => {
  const place = [
    buildRecord('usfsOpportunities', { text: { description: 'The loop has drinking water.' } }),
    buildRecord('usfsInventory', { text: { water: 'None' } }),
  ];
  expect(extractFacts(place).water).toBeNull();
});

it.each([
  ['Takes trailers up to 35 feet.', true],
  ['Takes trailers up to 34 feet.', false],
  ['Has room for big rigs.', true],
  ['Takes trailers up to 45 feet. Towing is not advised.', false],
  ['Takes trailers up to 45 feet. You need high clearance.', null],
  ['Takes trailers.', null],
])('resolves bigRig for "%s" as %s', (description, expected) => {
  expect(extractFacts([buildRecord('usfsOpportunities', { text: { description } })]).bigRig).toBe(expected);
});

it('counts a pitch that two captures list only once', () => {
  const pitches = ['2026-01-01', '2026-06-01'].flatMap((capturedOn) =>
    [1, 2, 3].map((index) =>
      buildRecord('blmPoints', {
        key: `blm:${capturedOn}${index}`,
        name: `Marmot ${index}`,
        feeFlag: 'free',
        capturedOn,
      }),
    ),
  );
  expect(extractFacts(pitches).campsiteCount).toBe(3);
});
