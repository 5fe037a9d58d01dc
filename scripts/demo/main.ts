import open from 'open';

import { DEMO_EMAIL, startDemo } from './start-demo';

console.log('Furnishing a home and three rentals…');
const starting = startDemo(console.log);
// Ctrl+C may come while it starts, and reaches this process more than once.
void new Promise(resolve => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, resolve);
})
  .then(async () => (await starting).stop())
  .finally(() => process.exit());

const demo = await starting;
console.log(`
Open ${demo.signInLink}

The link works once. To sign in again, enter ${DEMO_EMAIL}; mail is printed here.
Switch plans under Settings, Plan. Scan a photo of your own, or ${demo.photoToScan}
Ctrl+C stops the demo and deletes all that it holds.`);
if (process.stdout.isTTY) await open(demo.signInLink);
