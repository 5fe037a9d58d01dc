// The browser lets one worker at a time open a database's files, so tabs pass them around under a lock.
import type { Connection, SqlValue } from './connection';
import type { WorkerReply, WorkerRequest } from './sqlite.worker';
import { oneAtATime } from './turns';

const ASK_EVERY_MS = 50;
/** The browser may suspend a hidden tab, which then could not answer, so an idle one lets go unasked. */
const IDLE_MS = 3000;

type Ask = (request: WorkerRequest) => Promise<unknown[]>;

/** The worker answers in the order that it was asked. */
function talkTo(worker: Worker): Ask {
  const waiting: ((reply: WorkerReply) => void)[] = [];
  let crash: WorkerReply | undefined;
  worker.onmessage = ({ data }) => waiting.shift()?.(data);
  worker.onerror = () => {
    crash = { error: 'The database could not be loaded. Reload the page.' };
    for (const answer of waiting.splice(0)) answer(crash);
  };
  return async request => {
    const reply =
      crash ??
      (await new Promise<WorkerReply>(answer => {
        waiting.push(answer);
        worker.postMessage(request);
      }));
    if ('error' in reply) throw new Error(reply.error);
    return reply.rows;
  };
}

/** Resolves, once this tab has the lock, to the function that gives it back. */
async function borrow(
  name: string,
  otherTabs: BroadcastChannel,
): Promise<() => void> {
  const asking = setInterval(() => otherTabs.postMessage(null), ASK_EVERY_MS);
  otherTabs.postMessage(null);
  return new Promise<() => void>((granted, failed) => {
    navigator.locks
      .request(name, () => new Promise<void>(giveBack => granted(giveBack)))
      .catch(failed);
  }).finally(() => clearInterval(asking));
}

export async function connect(name: string): Promise<Connection> {
  if (!navigator.locks || !navigator.storage?.getDirectory) {
    throw new Error(
      window.isSecureContext
        ? 'This browser cannot store data for the app. Use a current browser, outside private mode.'
        : 'Browsers store data only for https:// addresses and for localhost. Open the app at one of those, or use the phone app.',
    );
  }
  // Asks the browser not to evict unsent work when its disk runs low.
  void navigator.storage.persist?.();

  const worker = new Worker(new URL('./sqlite.worker.ts', import.meta.url), {
    type: 'module',
  });
  const ask = talkTo(worker);
  const otherTabs = new BroadcastChannel(`database ${name}`);
  const inTurn = oneAtATime();
  let giveBack: (() => void) | undefined;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  const release = async (): Promise<void> => {
    clearTimeout(idleTimer);
    if (!giveBack) return;
    await ask({ action: 'close' }).finally(giveBack);
    giveBack = undefined;
  };
  otherTabs.onmessage = () => void inTurn(release);
  const releaseIfHidden = (): void => {
    if (document.hidden) void inTurn(release);
  };
  document.addEventListener('visibilitychange', releaseIfHidden);

  const hold = <Result>(work: () => Promise<Result>): Promise<Result> =>
    inTurn(async () => {
      clearTimeout(idleTimer);
      if (!giveBack) {
        const unlock = await borrow(`database ${name}`, otherTabs);
        await ask({ action: 'open', name }).catch((error: unknown) => {
          unlock();
          throw error;
        });
        giveBack = unlock;
      }
      return work().finally(() => {
        idleTimer = setTimeout(releaseIfHidden, IDLE_MS);
      });
    });

  const close = async (): Promise<void> => {
    await inTurn(release);
    document.removeEventListener('visibilitychange', releaseIfHidden);
    otherTabs.close();
    worker.terminate();
  };

  return {
    run: async <Row>(statement: string, params: SqlValue[] = []) =>
      (await ask({ action: 'run', statement, params })) as Row[],
    hold,
    close,
    destroy: async () => {
      await hold(() => ask({ action: 'destroy' }));
      await close();
    },
  };
}
