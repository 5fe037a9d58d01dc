// Replaces every native library, so that any screen renders under Jest. Script them through ./phone.
import { NativeModules } from 'react-native';

import { PhoneFormData } from './mocks/formData';
import { nativeLocator } from './mocks/geolocation';
import { nativePicker } from './mocks/imagePicker';
import { nativePermissions } from './mocks/permissions';
import { resetPhone } from './phone';

jest.mock('@dr.pogodin/react-native-fs', () => require('./mocks/fileSystem'));
jest.mock('@invertase/react-native-apple-authentication', () =>
  require('./mocks/appleAuthentication'),
);
jest.mock('@notifee/react-native', () => require('./mocks/notifee'));
jest.mock('@react-native-community/netinfo', () => require('./mocks/netInfo'));
jest.mock('@react-native-documents/picker', () =>
  require('./mocks/documentPicker'),
);
jest.mock('react-native-pdf', () => require('./mocks/pdf'));
jest.mock('react-native-sensitive-info', () =>
  require('./mocks/sensitiveInfo'),
);
jest.mock('react-native-share', () => require('./mocks/share'));
jest.mock('react-native-webview', () => require('./mocks/webView'));

// These libraries' own JavaScript runs, on a stand-in for their native half.
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: () => require('./mocks/inAppPurchases').nativeStore,
  },
}));
Object.assign(NativeModules, {
  ImagePicker: nativePicker,
  RNCGeolocation: nativeLocator,
  RNPermissions: nativePermissions,
});

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-clipboard/clipboard', () => ({
  ...require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
  setString: jest.fn(text => (require('./phone').phone.clipboard = text)),
}));
jest.mock('react-native-device-info', () => ({
  getBundleId: () => 'com.homeequipment.app',
  getVersion: () => '1.2.3',
  getBuildNumber: () => '45',
  getSystemName: () => 'iOS',
  getSystemVersion: () => '18.1',
  getModel: () => 'iPhone 15',
}));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

globalThis.FormData = PhoneFormData;

afterEach(resetPhone);
