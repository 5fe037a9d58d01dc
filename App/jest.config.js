const path = require('node:path');

// These ship ES modules, Flow or TypeScript only.
const UNCOMPILED = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@dr.pogodin',
  '@expo',
  '@gorhom',
  '@invertase',
  '@notifee',
  '@op-engineering',
  '@reduxjs',
  '@sentry',
  '@shopify',
  'immer',
  'react-redux',
  'standard-navigation',
  'stemmer',
  'uuid',
  '@exodus',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/(app|test)/**/*.test.ts?(x)'],
  transform: {
    '^.+\\.(js|mjs|ts|tsx)$': [
      'babel-jest',
      { configFile: path.join(__dirname, 'babel.config.js') },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`],
  moduleNameMapper: {
    '^@app/(.*)$': '<rootDir>/app/$1',
    '\\.ttf$': '<rootDir>/test/mocks/font.ts',
  },
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setUp.ts'],
  testTimeout: 120_000,
};
