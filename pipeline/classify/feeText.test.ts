import { classifyFeeProse, classifyFeeText } from './feeText';

it.each([
  ['none.', 'free'],
  ['$0.00 a night', 'free'],
  ['Marmot Flat is a non-fee camp', 'free'],
  ['We collect no fee for day use or camping', 'free'],
  ['Free to all. Commercial guides pay a fee.', 'free'],
  ['No charge, though a donation helps', 'free'],
  ['No fees are assessed when using the flat', 'free'],
  ['12$ nightly', 'charged'],
  ['$0.50 a night', 'charged'],
  ['$11 in summer, no fee in winter', 'charged'],
  ['No camping fee, but bring a forest pass', 'charged'],
  ['No fee after October 9', 'charged'],
  ['See the kiosk for rates', 'charged'],
  ['No fee for day use', undefined],
  ['Day use lot: free', undefined],
  ['Bring weed-free hay', undefined],
  ['N/A', undefined],
  ['', undefined],
])('classifies the fee field "%s" as %s', (text, expected) => {
  expect(classifyFeeText(text)).toBe(expected);
});

it.each([
  ['Each pitch costs $14.', 'charged'],
  ['An Adventure Pass is needed to park.', 'charged'],
  ['Everyone owes an entrance fee.', 'charged'],
  ['There is no fee to camp on the flat.', 'free'],
  ['Just turn up, and there are no fees.', 'free'],
  ['The campground has no fee.', 'free'],
  ['A free-use, shady campground.', 'free'],
  ['There are no fees to ride the loop.', undefined],
  ['There is no fee to camp during winter.', undefined],
  ['Littering brings a $300 fine.', undefined],
  ['Feel free to explore.', undefined],
])('classifies the prose "%s" as %s', (text, expected) => {
  expect(classifyFeeProse(text)).toBe(expected);
});
