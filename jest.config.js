const ESM_PACKAGES = [
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  '@dr.pogodin',
  '@expo',
  'expo',
  'flatbush',
  'flatqueue',
  'immer',
  'kdbush',
  'lucide-react-native',
  'p-queue',
  'p-timeout',
  'react-error-boundary',
  'react-native',
  'react-redux',
  'standard-navigation',
  'supercluster',
];

const sharedConfig = {
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** The modules in these directories load in plain Node. */
const NODE_DIRECTORIES = ['bench', 'pipeline', 'scripts', 'src/api', 'src/database', 'src/domain'];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: NODE_DIRECTORIES.map((directory) => `<rootDir>/${directory}/**/*.test.ts`),
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
    },
    {
      ...sharedConfig,
      displayName: 'app',
      preset: 'jest-expo',
      resolver: '<rootDir>/test/setup/resolver.js',
      testMatch: ['<rootDir>/{dev,src,test}/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: NODE_DIRECTORIES.map((directory) => `<rootDir>/${directory}/`),
      setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/setupAppTests.ts'],
    },
  ],
};
