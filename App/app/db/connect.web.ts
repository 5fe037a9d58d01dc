// The browser lets one worker at a time open a database's files, so tabs pass them around under a lock.
import type { Connection, SqlValue } from './connection';
import { takeTurns } from './turns';
import { startWorker } from './workerLink';

const ASK_EVERY_MS = 50;
/** The browser may suspend a hidden tab, which then could not answer, so an idle one lets go unasked. */
const IDLE_MS = 3000;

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

  const { ask, stop } = startWorker();
  const otherTabs = new BroadcastChannel(`database ${name}`);
  const { alone, together } = takeTurns();
  /** Once the database is open, gives the way to hand its lock back. */
  let opening: Promise<() => void> | undefined;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  async function open(): Promise<() => void> {
    const giveBack = await borrow(`database ${name}`, otherTabs);
    await ask({ action: 'open', name }).catch((error: unknown) => {
      giveBack();
      throw error;
    });
    return giveBack;
  }

  const release = (): Promise<void> =>
    alone(async () => {
      clearTimeout(idleTimer);
      const giveBack = await opening;
      opening = undefined;
      if (giveBack) await ask({ action: 'close' }).finally(giveBack);
    });
  const releaseIfHidden = (): void => {
    if (document.hidden) void release();
  };
  otherTabs.onmessage = () => void release();
  document.addEventListener('visibilitychange', releaseIfHidden);

  const hold = <Result>(work: () => Promise<Result>): Promise<Result> =>
    together(async () => {
      await (opening ??= open().catch((error: unknown) => {
        opening = undefined;
        throw error;
      }));
      return work().finally(() => {
        clearTimeout(idleTimer);
        idleTimer = setTimeout(releaseIfHidden, IDLE_MS);
      });
    });

  const close = async (): Promise<void> => {
    await release();
    document.removeEventListener('visibilitychange', releaseIfHidden);
    otherTabs.close();
    stop();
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
