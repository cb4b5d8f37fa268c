import { extractFeatures } from './features';

it.each([
  ['The camp lies along Pika Creek.', { waterBodyName: 'Pika Creek' }],
  ['The camp lies along Pika Creek Road.', { waterBodyName: undefined }],
  ['The camp is 4 miles from a spot on Pika Lake.', { waterBodyName: undefined }],
  ['Pitches lie on a small lake under aspens.', { waterside: 'lake', trees: ['aspen'] }],
  ['The camp is near Aspen.', { trees: [] }],
  ['Good fishing. No swimming.', { activities: ['fishing'] }],
  ['The camp has no boat ramp.', { facilities: [] }],
  ['The road is steep and rough.', { roadConditions: ['rough'] }],
  ['No permit or reservation required.', { notices: [] }],
])('extracts the features of "%s"', (description, expected) => {
  expect(extractFeatures(description, '', '')).toMatchObject(expected);
});
