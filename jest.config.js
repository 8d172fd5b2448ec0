import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

/** Packages that are published only as ES modules or as uncompiled React Native source. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@firebase',
  '@gorhom',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  'firebase/',
  'kdbush',
  'lucide-react-native',
  'p-timeout',
  'react-native',
  'standard-navigation',
  'supercluster',
];

const NODE_TEST_DIRECTORIES = [
  'bench',
  'dev/seed',
  'functions',
  'scripts',
  'src/i18n',
  'src/services/firebase',
  'src/store',
  'src/utils',
];
const SERVER_TEST_DIRECTORIES = ['test/functions', 'test/rules', 'test/services'];

const toTestPattern = (directory) => `<rootDir>/${directory}/**/*.test.js`;

const sharedOptions = { modulePathIgnorePatterns: ['<rootDir>/build/'], clearMocks: true };

const nodeOptions = {
  ...sharedOptions,
  transform: {
    '\\.js$': [
      'babel-jest',
      { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] },
    ],
  },
  transformIgnorePatterns: ['/node_modules/(?!(kdbush|p-timeout|supercluster)/)'],
};

function createPhoneProject(platform, preset) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['src', 'dev'].map(toTestPattern),
    testPathIgnorePatterns: NODE_TEST_DIRECTORIES.map((directory) => `<rootDir>/${directory}/`),
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/jest/setUpPhone.js'],
  };
}

export default {
  // The first render of a screen compiles React Native's lazily required modules.
  testTimeout: 30_000,
  // Each screen test file leaves about 80 MB in its worker.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...nodeOptions,
      displayName: 'node',
      testMatch: NODE_TEST_DIRECTORIES.map(toTestPattern),
      setupFilesAfterEnv: ['<rootDir>/test/support/jest/mockAsyncStorage.js'],
    },
    createPhoneProject('ios', iosPreset),
    createPhoneProject('android', androidPreset),
    {
      ...nodeOptions,
      displayName: 'server',
      testMatch: SERVER_TEST_DIRECTORIES.map(toTestPattern),
      setupFilesAfterEnv: ['<rootDir>/test/support/jest/setUpServer.js'],
    },
  ],
};
