import { buildSite } from '../../test/builders';
import { serializeSites } from './serializeSites';

it('writes one site a line, sorted by id', () => {
  const [first, second] = [buildSite({ id: 'a' }), buildSite({ id: 'b' })];
  expect(serializeSites([second, first]).split('\n')).toEqual([
    '[',
    `${JSON.stringify(first)},`,
    JSON.stringify(second),
    ']',
    '',
  ]);
});

it('escapes characters outside ASCII', () => {
  expect(serializeSites([buildSite({ name: 'Cañon' })])).toContain('Ca\\u00f1on');
});
