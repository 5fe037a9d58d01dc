import { Console } from 'node:console';
import { constants, setPriority } from 'node:os';

import { loadNetworks, setOcrThreads } from './ocr/networks';
import { serveTasks } from './pool/lane';
import { tasks } from './pool/tasks';

// A library's prints must not mix with a command's output, which this process shares.
globalThis.console = new Console(process.stderr);

const [lane, threads] = process.argv.slice(2);
if (lane === 'background') setPriority(constants.priority.PRIORITY_LOW);
setOcrThreads(Number(threads));

serveTasks({
  ...tasks,
  start() {},
  async warmUp() {
    await loadNetworks();
  },
});
