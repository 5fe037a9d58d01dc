import open from 'open';

import { DEMO_EMAIL, startDemo } from './start-demo';

console.log('Furnishing a home and three rentals…');
const demo = await startDemo(console.log);
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => void demo.stop().finally(() => process.exit()));
}
console.log(`
Open ${demo.signInLink}

The link works once. To sign in again, enter ${DEMO_EMAIL}; mail is printed here.
Switch plans under Settings, Plan. Scan a photo of your own, or ${demo.photoToScan}
Ctrl+C stops the demo and deletes all that it holds.`);
if (process.stdout.isTTY) await open(demo.signInLink);
