// UTC hides daylight-saving faults. Jest's workers inherit this variable.
process.env.TZ = 'America/New_York';

const PACKAGES_TO_TRANSFORM = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  '@exodus',
  '@gorhom',
  'd3-',
  'polylabel',
  'standard-navigation',
  'tinyqueue',
];

const commonOptions = {
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'metro', platform: 'ios' },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${PACKAGES_TO_TRANSFORM.join('|')})`],
  modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
};

const NATIVE_TEST_DIRECTORIES = ['acceptance', 'adapters', 'components', 'screens'];

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...commonOptions,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: [`<rootDir>/test/!(${NATIVE_TEST_DIRECTORIES.join('|')})/**/*.test.ts`],
    },
    {
      ...commonOptions,
      displayName: 'app',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/test/support/setupApp.ts'],
      testMatch: [`<rootDir>/test/@(${NATIVE_TEST_DIRECTORIES.join('|')})/**/*.test.ts?(x)`],
    },
  ],
};
