import type { AccessSignal, RecordText } from '../sourceRecord';
import { buildRecord } from '../testing/buildRecord';
import { collectAccessSignals, resolveAccessMode } from './access';

const directions = 'Take Pika Road north and turn left.';

it.each<[RecordText, string | null]>([
  [{}, null],
  [{ directions }, 'drive'],
  [{ directions, description: 'Good clearance is needed.' }, 'highClearance'],
  [{ directions: 'Paddle to the end of the canoe route.' }, 'boat'],
  [{ directions: 'It is 2 miles from the gate or 3 from the dam.' }, null],
  [{ directions, description: 'You need 4WD when wet.' }, 'drive'],
  [{ directions, description: 'You need 4WD to ford the snowmelt.' }, 'highClearance'],
  [{ directions: `${directions} You need 4WD beyond this fork.` }, 'highClearance'],
  [{ directions, description: 'You need 4WD beyond the campground.' }, 'drive'],
  [{ directions, description: 'Not suitable for cars with low clearance.' }, 'highClearance'],
  [{ description: 'Requires a 2 mile hike.' }, 'hike'],
  [{ description: 'Site 9 of the Pika Water Trail.' }, 'boat'],
  [{ description: 'Fits small trailers.' }, 'drive'],
  [{ directions, description: 'You need a high-clearance truck.' }, 'highClearance'],
  [{ directions, description: "Suits 4 x4's." }, 'highClearance'],
  [{ directions, description: 'You do not need 4WD.' }, 'drive'],
  [{ directions: 'Turn at the 4x4 post on Pika Road.' }, 'drive'],
  [{ directions: `${directions} Hike north for 3 miles.` }, 'hike'],
  [{ directions: `${directions} Follow the ridge trail.` }, null],
  [{ directions, description: 'The camp is reached only by boat.' }, 'boat'],
  [{ directions, description: 'The launch is for non-motorized watercraft only.' }, 'drive'],
  [{ directions, description: 'Take out what you pack-in.' }, 'drive'],
])('resolves the access of %j as %s', (text, expected) => {
  expect(resolveAccessMode(collectAccessSignals([buildRecord('bc', { text })]))).toBe(expected);
});

it.each([
  ['Marmot Campground', 'drive'],
  ['Marmot Shelter', 'hike'],
  ['Marmot Boat-in Campground', 'boat'],
  ['Marmot Island Campground', null],
  ['Marmot Island', 'boat'],
  ['Marmot River Access Campground', 'drive'],
])('resolves the access of the developed site "%s" as %s', (name, expected) => {
  const record = buildRecord('usfsInventory', { name, accessSignals: ['developedCampground'] });
  expect(resolveAccessMode(collectAccessSignals([record]))).toBe(expected);
});

it.each<[AccessSignal[], string | null]>([
  [['nearRoad'], null],
  [['backcountry'], 'hike'],
  [['backcountry', 'island'], 'boat'],
  [['backcountry', 'possibleShore'], null],
  [['backcountry', 'vehicleFacts'], 'drive'],
  [['backcountry', 'nearRoad'], null],
  [['boatOnly', 'vehicleFacts'], null],
])('resolves the signals %j as %s', (signals, expected) => {
  expect(resolveAccessMode(new Set(signals))).toBe(expected);
});
