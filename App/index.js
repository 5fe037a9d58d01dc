// Hermes has the other copying array methods, but not this one.
import 'array.prototype.tosorted/auto';
// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
// React Native's own URL leaves out parts of the standard that zod relies on.
import 'react-native-url-polyfill/auto';

import { AppRegistry } from 'react-native';

import { name } from './app.json';
import App from './app/App';
import { logUncaughtErrors } from './app/log';
import { config } from './app/modules/config';
import { startCrashReports } from './app/modules/crashReports';
import { receiveNotificationPresses } from './app/modules/notifications';

logUncaughtErrors();
startCrashReports(config.sentryDsn);
receiveNotificationPresses();
AppRegistry.registerComponent(name, () => App);
