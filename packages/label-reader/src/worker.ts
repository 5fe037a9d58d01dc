import { constants, setPriority } from 'node:os';

import workerpool from 'workerpool';

import { loadNetworks, setOcrThreads } from './ocr/networks';
import { tasks } from './pool/tasks';

const [lane, threads] = process.argv.slice(2);
if (lane === 'background') setPriority(constants.priority.PRIORITY_LOW);
setOcrThreads(Number(threads));

workerpool.worker({
  ...tasks,
  async warmUp() {
    await loadNetworks();
  },
});
