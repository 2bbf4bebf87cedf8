const ES_MODULE_PACKAGES = [
  '@expo',
  '@react-native',
  '@rn-primitives',
  '@shopify/flash-list',
  'd3-',
  'expo',
  'internmap',
  'lucide-react-native',
  'nativewind',
  'react-native',
  'standard-navigation',
];

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/(ios|android)/'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
};

const logicProject = {
  ...sharedConfig,
  displayName: 'logic',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  setupFilesAfterEnv: ['<rootDir>/tests/setup/common.ts'],
  transform: {
    '\\.m?[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
};

function createScreenProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    globalSetup: '<rootDir>/tests/setup/compileStyles.js',
    setupFilesAfterEnv: ['<rootDir>/tests/setup/common.ts', '<rootDir>/tests/setup/screens.ts'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  };
}

// Workers inherit this, so that expected dates do not depend on the machine.
process.env.TZ = 'Europe/London';

module.exports = {
  // The first route render transforms most of React Native.
  testTimeout: 300_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [logicProject, createScreenProject('ios'), createScreenProject('android')],
};
