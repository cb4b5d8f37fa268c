const MAX_BYTECODE_BYTES = 8_000_000;

/** Metro writes the paths of a source map relative to the project root, with or without a leading slash. */
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(bench|dev|e2e|pipeline|scripts|test)\/|^\/?src\/.*\.test\.tsx?$/;

export const formatMegabytes = (byteCount: number) => `${(byteCount / 1_000_000).toFixed(2)} MB`;

export function assertBytecodeSize(byteCount: number): void {
  if (byteCount >= MAX_BYTECODE_BYTES) {
    throw new Error(
      `The bytecode is ${formatMegabytes(byteCount)}; it must be under ${formatMegabytes(MAX_BYTECODE_BYTES)}.`,
    );
  }
}

/** `sources` is the list in a bundle's source map. */
export function assertReleaseSources(sources: string[], projectRoot: string): void {
  const relativePaths = sources.map((source) => source.replace(projectRoot, '').replaceAll('\\', '/'));
  // Without this, a change in the path format would let every bundle pass.
  if (!relativePaths.some((source) => /^\/?index\.js$/.test(source))) {
    throw new Error('The source map does not list index.js at the project root.');
  }

  const developmentPaths = relativePaths.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentPaths.length > 0) {
    throw new Error(`The release bundle contains development code: ${developmentPaths.join(', ')}`);
  }
}

export function assertPackagesLinked(expectedNames: string[], linkedNames: string[]): void {
  const missingNames = expectedNames.filter((name) => !linkedNames.includes(name));
  if (missingNames.length > 0) throw new Error(`Autolinking did not find: ${missingNames.join(', ')}`);
}
