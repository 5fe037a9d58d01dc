import './fonts.css';
import './page.css';

import { AppRegistry } from 'react-native';

import App from '@app/App';
import { logUncaughtErrors } from '@app/log';

import { name } from '../app.json';

logUncaughtErrors();
AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });
