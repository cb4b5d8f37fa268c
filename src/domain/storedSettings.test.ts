import { DEFAULT_FILTERS } from './filterSettings';
import { DEFAULT_PREFERENCES } from './preferences';
import { parseStoredSettings } from './storedSettings';

it.each([null, 7, 'text', []])('uses the defaults in place of %j', (value) => {
  expect(
    parseStoredSettings({ filters: value, preferences: value, chosenArea: value, camera: value }),
  ).toEqual({
    filters: DEFAULT_FILTERS,
    preferences: DEFAULT_PREFERENCES,
    chosenArea: null,
    camera: null,
  });
});

it('resets only the invalid filter', () => {
  const { filters } = parseStoredSettings({ filters: { water: true, maxDistanceMi: 9000 } });
  expect(filters).toEqual({ ...DEFAULT_FILTERS, water: true });
});

it('resets only the invalid preference', () => {
  const { preferences } = parseStoredSettings({ preferences: { units: 'km', mapType: 'hologram' } });
  expect(preferences).toEqual({ ...DEFAULT_PREFERENCES, units: 'km' });
});
