// A zone far from Seoul, with daylight saving, exposes code that uses the phone's own time zone.
process.env.TZ = 'America/Los_Angeles';

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@gorhom',
  '@marceloterreiro',
  '@rn-primitives',
  '@shopify',
  'standard-navigation',
  'victory-native',
  'd3-',
  'internmap',
  'msw',
  '@mswjs',
  '@open-draft',
  'rettime',
  'until-async',
];

function createProject(platform) {
  const preset = `jest-expo/${platform}`;
  const babelTransform = require(`${preset}/jest-preset`).transform['\\.[jt]sx?$'];
  return {
    preset,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    testMatch: ['**/*.test.ts?(x)'],
    testEnvironment: '<rootDir>/src/testing/environment.js',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/src/testing/nativeMocks.tsx'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    transform: { '\\.mjs$': babelTransform },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first route test in a file also transpiles the app.
  testTimeout: 300_000,
};
