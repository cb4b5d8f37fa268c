import { buildRecord } from '../testing/buildRecord';
import { classifyFee } from './classifyFee';

const freePage = buildRecord('usfsOpportunities', { text: { fee: 'Costs nothing: no fee' } });
const freeTag = buildRecord('osm', { feeFlag: 'free' });
const unconfirmedFlag = buildRecord('usfsInventory', { feeFlag: 'unconfirmedFree' });
const freeIn2016 = buildRecord('usfsArchive', { text: { fee: 'Costs nothing: no fee' } });
const pricedIn2016 = buildRecord('usfsArchive', { text: { fee: '$6 a night' } });

it.each([
  ['agency text', [freePage, freeTag], freePage],
  ['an OpenStreetMap tag', [freeTag], freeTag],
  ['an inventory flag that OpenStreetMap confirms', [unconfirmedFlag, freeTag], unconfirmedFlag],
  ['an inventory flag that a 2016 page confirms', [unconfirmedFlag, freeIn2016], unconfirmedFlag],
  ['agency text that postdates a price', [freePage, pricedIn2016], freePage],
])('accepts %s as evidence', (_, place, evidence) => {
  expect(classifyFee(place)).toEqual({ status: 'free', evidence });
});

it.each([
  ['a blank record', [buildRecord('usfsOpportunities')]],
  ['an inventory flag alone', [unconfirmedFlag]],
  ['a 2016 page alone', [freeIn2016]],
  ['an undated tag against an old price', [freeTag, pricedIn2016]],
  ['an undated tag against a silent Recreation.gov listing', [buildRecord('ridbSummaries'), freeTag]],
  ['OpenStreetMap prose', [buildRecord('osm', { text: { description: 'Camping is free here.' } })]],
])('finds no evidence in %s', (_, place) => {
  expect(classifyFee(place).status).toBe('no evidence of being free');
});

it.each([
  ['a fee flag', buildRecord('osm', { feeFlag: 'charged' })],
  ['a price beside a no-fee flag', { ...unconfirmedFlag, text: { fee: '$9 a night' } }],
  ['a price in a description', buildRecord('bc', { text: { description: 'A night costs $17.' } })],
])('lets %s overrule a free claim', (_, record) => {
  expect(classifyFee([freePage, record]).status).toBe('charges a fee');
});
