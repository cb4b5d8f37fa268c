import { readFileSync } from 'node:fs';

import * as z from 'zod/v4/core';

/** Parses every non-blank line of `filePath` with `schema`. Throws with the file and line of the first malformed record. */
export function readJsonLines<T>(filePath: string, schema: z.$ZodType<T>): T[] {
  return readFileSync(filePath, 'utf8')
    .split('\n')
    .flatMap((line, lineIndex) => {
      if (line.trim() === '') return [];
      try {
        return [z.parse(schema, JSON.parse(line))];
      } catch (error) {
        const detail = error instanceof z.$ZodError ? z.prettifyError(error) : String(error);
        throw new Error(`Malformed record at ${filePath}:${lineIndex + 1}: ${detail}`, { cause: error });
      }
    });
}
