import { assertBytecodeSize, assertPackagesLinked, assertReleaseSources } from './phoneBuildRules';

const PROJECT_ROOT = '/home/dev/pinyon';

describe('assertBytecodeSize', () => {
  it('accepts one byte under 8 MB', () => {
    expect(() => assertBytecodeSize(7_999_999)).not.toThrow();
  });

  it('rejects 8 MB', () => {
    expect(() => assertBytecodeSize(8_000_000)).toThrow('must be under 8.00 MB');
  });
});

describe('assertReleaseSources', () => {
  it.each([
    '/dev/PreviewMap.tsx',
    '/test/builders.ts',
    'pipeline/buildSiteData.ts',
    '/bench/baseline.ts',
    '/e2e/map.spec.ts',
    '/src/domain/units.test.ts',
    `${PROJECT_ROOT}/scripts/buildIcons.ts`,
    `${PROJECT_ROOT}\\dev\\index.tsx`,
  ])('rejects %s', (source) => {
    expect(() => assertReleaseSources(['/index.js', source], PROJECT_ROOT)).toThrow('development code');
  });

  it.each(['/node_modules/library/dev/index.js', `${PROJECT_ROOT}/src/App.tsx`])('accepts %s', (source) => {
    expect(() => assertReleaseSources(['/index.js', source], PROJECT_ROOT)).not.toThrow();
  });

  it('rejects paths that are relative to another directory', () => {
    expect(() => assertReleaseSources(['/pinyon/index.js'], PROJECT_ROOT)).toThrow('does not list index.js');
  });
});

describe('assertPackagesLinked', () => {
  it('names the package that is not linked', () => {
    expect(() => assertPackagesLinked(['expo', 'expo-image'], ['expo'])).toThrow('did not find: expo-image');
  });
});
