// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
// React Native's own URL leaves out parts of the standard that zod relies on.
import 'react-native-url-polyfill/auto';

import { AppRegistry } from 'react-native';

import { name } from './app.json';
import App from './app/App';

AppRegistry.registerComponent(name, () => App);
