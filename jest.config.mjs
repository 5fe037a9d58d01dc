// Data and the packages, as ES modules on Node. The app has its own preset in App/jest.config.js.
export default {
  roots: ['Data', 'packages'],
  testMatch: ['**/*.test.ts'],
  extensionsToTreatAsEsm: ['.ts'],
  transform: {
    '\\.ts$': [
      'babel-jest',
      { configFile: false, presets: ['@babel/preset-typescript'] },
    ],
  },
  moduleNameMapper: {
    '^content-disposition$':
      '<rootDir>/packages/server/test/content-disposition.cjs',
  },
  testTimeout: 120_000,
};
