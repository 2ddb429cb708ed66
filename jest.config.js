const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'any-ascii',
  'color[^/]*',
  'iconv-lite',
  'request-filtering-agent',
  'standard-navigation',
];

const sharedOptions = {
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/(dev/)?functions/(lib|package.json)'],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      setupFiles: ['<rootDir>/dev/emulatorEnvironment.ts'],
      setupFilesAfterEnv: [
        '<rootDir>/tests/support/cleanup.ts',
        '<rootDir>/tests/support/retryEmulatorTests.ts',
      ],
    },
    {
      ...sharedOptions,
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      resolver: '<rootDir>/tests/support/resolver.js',
      setupFiles: [
        '<rootDir>/dev/emulatorEnvironment.ts',
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
      ],
      setupFilesAfterEnv: [
        '<rootDir>/tests/support/setupScreens.ts',
        '<rootDir>/tests/support/cleanup.ts',
        '<rootDir>/tests/support/retryEmulatorTests.ts',
      ],
    },
  ],
};
