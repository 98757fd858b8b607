const path = require('node:path');

const rootDir = path.resolve(__dirname, '../..');
const transform = {
  // Outside the production environment, each of a library's worklets captures a stack trace.
  '/node_modules/.+\\.(m?js|tsx?)$': [
    'babel-jest',
    { configFile: path.join(__dirname, 'babel.jest.config.js'), envName: 'production' },
  ],
  '\\.(m?js|tsx?)$': ['babel-jest', { configFile: path.join(__dirname, 'babel.config.js') }],
};

// These packages are published as ES modules or with Flow types.
const UNCOMPILED_PACKAGES = [
  '@iconify-icons',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@sentry',
  '@shopify/flash-list',
  'd3-',
  'internmap',
  'lucide-react-native',
  'marked',
  'mime',
  'p-limit',
  'react-native',
  'standard-navigation',
  'uuid',
  'yocto-queue',
];

const sharedOptions = {
  rootDir,
  roots: [
    '<rootDir>/apps/mobile/src',
    '<rootDir>/packages/design/src',
    '<rootDir>/test/app',
    '<rootDir>/test/upgrade/phone',
  ],
  setupFiles: ['<rootDir>/test/app/set-locale.ts'],
  transform,
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
};

function createPlatformProject(platform) {
  const otherPlatform = platform === 'ios' ? 'android' : 'ios';
  return {
    ...sharedOptions,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: ['**/*.test.ts?(x)', '!**/*.node.test.ts', `!**/*.${otherPlatform}.test.ts?(x)`],
    setupFiles: [
      ...sharedOptions.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/app/jest-setup.ts'],
  };
}

module.exports = {
  // The default leaves one core idle, which is half of a small CI machine.
  maxWorkers: '100%',
  testTimeout: 60_000,
  // A worker's heap grows with each file that loads the app, so a large worker is replaced.
  workerIdleMemoryLimit: '1GB',
  projects: [
    createPlatformProject('ios'),
    createPlatformProject('android'),
    // Logic that does not import react-native, and the database on its SQLite adapter.
    { ...sharedOptions, displayName: 'node', testMatch: ['**/*.node.test.ts'] },
  ],
};
