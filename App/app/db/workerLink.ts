import type { WorkerReply, WorkerRequest } from './sqlite.worker';

declare global {
  interface Window {
    /** From `web/public/start-database.js`. It serves the first database that is opened. */
    earlyWorker?: Worker;
  }
}

interface WorkerLink {
  ask(request: WorkerRequest): Promise<unknown[]>;
  stop(): void;
}

/** The worker answers in the order that it was asked. */
export function startWorker(): WorkerLink {
  const worker =
    window.earlyWorker ??
    new Worker(new URL('./sqlite.worker.ts', import.meta.url), {
      type: 'module',
    });
  delete window.earlyWorker;
  const waiting: ((reply: WorkerReply) => void)[] = [];
  let crash: WorkerReply | undefined;
  worker.onmessage = ({ data }) => waiting.shift()?.(data);
  worker.onerror = () => {
    crash = { error: 'The database could not be loaded. Reload the page.' };
    for (const answer of waiting.splice(0)) answer(crash);
  };
  return {
    async ask(request) {
      const reply =
        crash ??
        (await new Promise<WorkerReply>(answer => {
          waiting.push(answer);
          worker.postMessage(request);
        }));
      if ('error' in reply) throw new Error(reply.error);
      return reply.rows;
    },
    stop: () => worker.terminate(),
  };
}
