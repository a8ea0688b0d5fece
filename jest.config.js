// These packages ship untranspiled sources or ES modules.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@reduxjs',
  '@rneui',
  '@shopify',
  'd3-',
  'geolib',
  'internmap',
  'kdbush',
  'reanimated-color-picker',
  'supercluster',
  'immer',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const SCREEN_DIRECTORIES = [
  'components',
  'fields',
  'navigation',
  'screens',
].map(name => `<rootDir>/src/${name}/`);

const sharedConfig = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.js'],
  // Jest adds this to the preset's transforms, which omit the extension that d3 uses.
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
  ],
};

const buildScreenProject = platform => ({
  ...sharedConfig,
  displayName: platform,
  roots: SCREEN_DIRECTORIES,
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
});

module.exports = {
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      roots: ['<rootDir>/src', '<rootDir>/dev'],
      testPathIgnorePatterns: SCREEN_DIRECTORIES,
    },
    buildScreenProject('android'),
    buildScreenProject('ios'),
  ],
  testTimeout: 60000,
};
