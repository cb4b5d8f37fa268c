import { assignIds } from './assignIds';

const { registry } = assignIds([['a', 'b', 'c'], ['d']], { nextNumber: 1, idsByKey: {} });

it.each([
  ['the order changes', [['d'], ['a', 'b', 'c']], ['s00002', 's00001']],
  ['a source is added', [['new', 'a', 'b', 'c']], ['s00001']],
  ['the primary record disappears', [['c']], ['s00001']],
  ['two sites merge', [['d', 'a']], ['s00001']],
  ['a site splits', [['a'], ['b', 'c']], ['s00003', 's00001']],
])('keeps ids stable when %s', (_, keyLists, expected) => {
  expect(assignIds(keyLists, registry).ids).toEqual(expected);
});

it('does not reuse the id of a removed site', () => {
  expect(assignIds([['new']], registry).ids).toEqual(['s00003']);
});

it('restores the id of a site that returns', () => {
  const registryWithoutSite = assignIds([['a']], registry).registry;
  expect(assignIds([['d']], registryWithoutSite).ids).toEqual(['s00002']);
});
