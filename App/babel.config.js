const path = require('node:path');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      {
        alias: { '@app': path.join(__dirname, 'app') },
        extensions: ['.ts', '.tsx', '.js'],
      },
    ],
    // zod uses `export * as`, which React Native's preset leaves untransformed.
    '@babel/plugin-transform-export-namespace-from',
    // Has to come last.
    'react-native-worklets/plugin',
  ],
};
