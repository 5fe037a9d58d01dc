import './fonts.css';
import './page.css';

import { AppRegistry } from 'react-native';

import App from '@app/App';

import { name } from '../app.json';

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });

// Edits and photos that wait for a connection exist nowhere else, so ask the browser not to evict them.
void navigator.storage?.persist?.();
