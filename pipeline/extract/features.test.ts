import { extractFeatures } from './features';

it.each([
  ['The camp lies along Pika Creek.', { waterBodyName: 'Pika Creek' }],
  ['The camp lies along Pika Creek Road.', { waterBodyName: undefined }],
  ['The camp is 4 miles from a spot on Pika Lake.', { waterBodyName: undefined }],
  ['Pitches lie on a small lake under aspens.', { waterside: 'lake', trees: ['aspen'] }],
  ['The camp is near Aspen.', { trees: [] }],
  ['Good fishing. No swimming.', { activities: ['fishing'] }],
  ['The camp has no boat ramp.', { facilities: [] }],
  ['The road is steep and rough.', { roadConditions: ['rough', 'steep'] }],
  ['This is a small, quiet site.', { characters: ['small', 'quiet'] }],
  ['A site on a small lake.', { characters: [] }],
  ['Firs and spruces give plenty of shade and great views.', { isShaded: true, hasViews: true }],
  ['The cove has a sandy beach and a floating dock.', { facilities: ['a dock', 'a sandy beach'] }],
  ['The track gets slick when wet.', { notices: ['wetRoad'] }],
  ['The flat is exposed to high winds.', { notices: ['wind'] }],
  ['No permit or reservation required.', { notices: [] }],
])('extracts the features of "%s"', (description, expected) => {
  expect(extractFeatures('Marmot Flat', description, '', '')).toMatchObject(expected);
});

it('does not set a site that is named for a lake beside a creek', () => {
  expect(extractFeatures('Marmot Lake', 'Pitches lie on a creek.', '', '').waterside).toBeUndefined();
});
