import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Calls `read` with a temporary pipeline source directory that holds `linesByPath`. */
export function withSourceDirectory(linesByPath, read) {
  const sourceDirectory = mkdtempSync(path.join(tmpdir(), 'pinyon-sources-'));
  try {
    for (const [relativePath, lines] of Object.entries(linesByPath)) {
      const filePath = path.join(sourceDirectory, relativePath);
      mkdirSync(path.dirname(filePath), { recursive: true });
      writeFileSync(filePath, lines.join('\n'));
    }
    return read(sourceDirectory);
  } finally {
    rmSync(sourceDirectory, { recursive: true });
  }
}
