// Import this first. Jest resolves modules for iOS; this swaps in their Android twins, as Metro would.
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

const WITH_TWINS = [
  'react-native/Libraries',
  'react-native/src',
  '@expo/react-native-action-sheet/lib/commonjs',
  '@react-native-community/datetimepicker/src',
  '@react-native-picker/picker/dist/commonjs',
];

for (const name of WITH_TWINS) {
  const folder = path.join(__dirname, '../../../node_modules', name);
  for (const file of readdirSync(folder, { recursive: true }) as string[]) {
    if (!file.endsWith('.android.js')) continue;
    const android = path.join(folder, file);
    const stem = android.replace(/\.android\.js$/, '');
    const forIos = [`${stem}.ios.js`, `${stem}.js`].find(existsSync);
    jest.doMock(forIos ?? stem, () => jest.requireActual(android), {
      virtual: !forIos,
    });
  }
}

// The native halves that only Android has.
const { NativeModules } = require('react-native');
for (const name of ['Date', 'Time', 'MaterialDate', 'MaterialTime'])
  NativeModules[`RNC${name}Picker`] = {};
