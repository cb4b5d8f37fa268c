import { join } from 'node:path';

import * as z from 'zod';

import { withSourceDirectory } from '../../test/withSourceDirectory';
import { readJsonLines } from './readJsonLines';

function readLines(lines: string[]) {
  return withSourceDirectory({ 'rows.jsonl': lines }, (directory: string) =>
    readJsonLines(join(directory, 'rows.jsonl'), z.object({ id: z.int() })),
  );
}

it('parses each line and skips blank lines', () => {
  expect(readLines(['{"id":1}', '', '{"id":2}', ''])).toEqual([{ id: 1 }, { id: 2 }]);
});

it.each([
  ['invalid JSON', '{"id":'],
  ['a record that violates the schema', '{"id":"two"}'],
])('names the file and line of %s', (_, line) => {
  expect(() => readLines(['{"id":1}', '', line])).toThrow(/rows\.jsonl:3/);
});
