const js = require('@eslint/js');
const { defineConfig, globalIgnores } = require('eslint/config');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** A layer imports only from the groups after its own. */
const LAYER_GROUPS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store'],
  ['api', 'database'],
  ['platform'],
  ['styles'],
  ['domain'],
];

const NATIVE_MODULES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-maps',
  'react-native-nitro-sqlite',
  'react-native-share',
];

const restrictDirectories = (directories, message) => ({
  regex: `^(\\.\\./)+(${directories.join('|')})(/|$)`,
  message,
});

const TOOLING_PATTERNS = [
  restrictDirectories(
    ['bench', 'dev', 'e2e', 'pipeline', 'scripts', 'test'],
    'src/ must not import development code.',
  ),
  {
    regex: '^(lucide-react-native|zod)$',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name> or zod/mini: the package root adds megabytes.',
  },
];

const NATIVE_PATTERNS = [
  { group: NATIVE_MODULES, message: 'Only src/platform/phone imports native modules.' },
  { regex: '/phone/', message: 'Only index.js imports the phone adapters.' },
];

const PURITY_PATTERN = {
  regex: '^(react|expo|axios|node:|@react)',
  message: 'src/domain imports no React and no I/O.',
};

const restrictImports = (files, patterns) => ({
  files,
  ignores: TEST_FILES,
  rules: {
    '@typescript-eslint/no-restricted-imports': ['error', { patterns: [...TOOLING_PATTERNS, ...patterns] }],
  },
});

const layerConfigs = LAYER_GROUPS.flatMap((group, groupIndex) =>
  group.map((layer) => {
    const forbiddenLayers = [
      ...LAYER_GROUPS.slice(0, groupIndex + 1)
        .flat()
        .filter((other) => other !== layer),
      'App',
    ];
    return restrictImports(
      [`src/${layer}/**`],
      [
        ...NATIVE_PATTERNS,
        restrictDirectories(forbiddenLayers, `src/${layer} must not import a layer above it.`),
        ...(layer === 'domain' ? [PURITY_PATTERN] : []),
      ],
    );
  }),
);

module.exports = defineConfig(
  globalIgnores(['android', 'ios', 'build', 'coverage', 'screenshots', 'test-results', '**/.expo']),
  js.configs.recommended,
  typescript.configs.strict,
  reactHooks.configs.flat.recommended,
  { rules: { eqeqeq: 'error', '@typescript-eslint/consistent-type-imports': 'error' } },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['**/*.js', ...TEST_FILES], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  restrictImports(['src/*.{ts,tsx}'], NATIVE_PATTERNS),
  layerConfigs,
  // The phone adapters are the composition root, so they import the service clients and native modules.
  restrictImports(
    ['src/platform/phone/**'],
    [
      restrictDirectories(
        ['navigation', 'screens', 'components', 'hooks'],
        'An adapter must not import the user interface.',
      ),
    ],
  ),
);
