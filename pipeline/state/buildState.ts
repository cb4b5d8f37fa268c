import { readFileSync } from 'node:fs';

import * as z from 'zod';

/** Relative to the repository root, which is the working directory of npm scripts. */
export const FILE_PATHS = {
  release: 'pipeline/state/release.json',
  lock: 'pipeline/state/releaseLock.json',
  registry: 'pipeline/state/siteIds.json',
  sites: 'src/assets/data/sites.json',
  meta: 'src/assets/data/meta.json',
};

const versionSchema = z.string().regex(/^\d+(?:\.\d+)*$/);

function readJson<Value>(filePath: string, schema: z.ZodType<Value>): Value {
  const result = schema.safeParse(JSON.parse(readFileSync(filePath, 'utf8')));
  if (!result.success) throw new Error(`Malformed ${filePath}: ${z.prettifyError(result.error)}`);
  return result.data;
}

/** Reads the committed inputs of a build. */
export function readBuildState() {
  return {
    release: readJson(FILE_PATHS.release, z.object({ version: versionSchema, builtAt: z.iso.date() })),
    lock: readJson(FILE_PATHS.lock, z.object({ version: versionSchema, sha256: z.string() })),
    registry: readJson(
      FILE_PATHS.registry,
      z.object({ nextNumber: z.int(), idsByKey: z.record(z.string(), z.string()) }),
    ),
  };
}
