import './fonts.css';
import './page.css';

import { startWorkerEarly } from '@app/db/workerLink';

startWorkerEarly();
void import('./app');

// Edits and photos that wait for a connection exist nowhere else, so ask the browser not to evict them.
void navigator.storage?.persist?.();
