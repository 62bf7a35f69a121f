const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@noble',
  '@shopify',
  'flatbush',
  'flatqueue',
  'immer',
  'kdbush',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
  'supercluster',
];

const sharedConfig = {
  transform: {'^.+\\.(js|mjs|ts|tsx)$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: [
        '<rootDir>/{admin,bench,dev,domain,functions,src}/**/*.test.ts',
      ],
    },
    {
      ...sharedConfig,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
      ],
      setupFilesAfterEnv: ['<rootDir>/tests/support/setUpComponentTests.ts'],
      testMatch: ['<rootDir>/src/**/*.test.tsx'],
    },
    {
      ...sharedConfig,
      displayName: 'emulator',
      testMatch: ['<rootDir>/tests/{integration,rules}/**/*.test.ts'],
    },
  ],
};
