// Stands in for the reader's worker, and misbehaves as the task's path tells it to.
import workerpool from 'workerpool';

function act({ path }) {
  if (path === 'crash') process.kill(process.pid, 'SIGKILL');
  if (path === 'hang')
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  if (path === 'refuse')
    throw Object.assign(new Error('Not a photo.'), {
      name: 'ReaderError',
      code: 'unsupported',
    });
  return process.argv[2];
}

workerpool.worker({ readNameplate: act, readPages: act });
