const UNCOMPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'n2words',
  'country-to-currency',
  'react-error-boundary',
  'ensure-string',
  '@exodus/bytes',
];

const transformIgnorePatterns = [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`];

/** The layers that touch the device run once on each phone's code path. */
const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/phone/setup.ts'],
  testMatch: ['<rootDir>/test/{screens,components,context,services}/**/*.test.{ts,tsx}'],
  transformIgnorePatterns,
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/{core,locales,documents,dev,config}/**/*.test.ts'],
      transformIgnorePatterns,
    },
    phone('ios'),
    phone('android'),
  ],
};
