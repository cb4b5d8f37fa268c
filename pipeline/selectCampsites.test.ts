import { selectCampsites } from './selectCampsites';
import type { Place } from './sourceRecord';
import { buildRecord, getPositionAt } from './testing/buildRecord';

const freeSite = buildRecord('osm', { feeFlag: 'free' });
const namelessSite = { ...freeSite, name: undefined };
const buildFeeSite = (distanceM: number) =>
  buildRecord('usfsInventory', { feeFlag: 'charged', position: getPositionAt(distanceM) });
const distantNamesake = buildRecord('blmPoints', { feeFlag: 'free', position: getPositionAt(3000) });
const locateInIdaho = () => ({ state: 'ID', country: 'US' });

it.each<[string, Place[]]>([
  ['a named free site', [[freeSite]]],
  ['a nameless site with vehicle facts', [[{ ...namelessSite, accessSignals: ['vehicleFacts'] }]]],
  ['a nameless site beside a forest road', [[{ ...namelessSite, accessSignals: ['nearRoad'] }]]],
  ['a free site well away from a fee site', [[freeSite], [buildFeeSite(500)]]],
])('keeps %s', (_, places) => {
  expect(selectCampsites(places, locateInIdaho).campsites).toHaveLength(1);
});

it.each<[string, Place[]]>([
  ['nameless without road access', [[namelessSite]]],
  ['beside a fee or closed site', [[freeSite], [buildFeeSite(150)]]],
  ['bad coordinates', [[freeSite], [{ ...freeSite, name: 'Pika Campground' }]]],
  ['duplicate of an agency site', [[freeSite], [distantNamesake]]],
  [
    'nameless without road access',
    [[{ ...namelessSite, accessSignals: ['nearRoad', 'backcountry'], facts: { rvs: false } }]],
  ],
  ['closed', [[{ ...freeSite, exclusion: 'closed' }]]],
])('drops a free site as "%s"', (reason, places) => {
  expect(selectCampsites(places, locateInIdaho).droppedPlaces).toContainEqual({ place: places[0], reason });
});

it('drops a site that is in no state or province', () => {
  expect(selectCampsites([[freeSite]], () => null).droppedPlaces[0]?.reason).toBe('bad coordinates');
});
