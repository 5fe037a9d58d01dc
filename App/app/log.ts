// The app's one logger: a short list of failures, which stays on the device until the user shares it.
import { oneAtATime } from '@app/db/turns';
import { appFacts } from '@app/modules/appFacts';
import {
  onUncaughtError,
  readLogFile,
  writeLogFile,
} from '@app/modules/logFile';

const MOST_LINES = 200;
const MOST_FRAMES = 3;

const inTurn = oneAtATime();

/** An error's kind and codes. Never its message, which can quote what the user typed. */
function kindOf(error: unknown): string {
  if (typeof error !== 'object' || !error) return typeof error;
  const { name, status, reason, code, cause } = error as Record<
    string,
    unknown
  >;
  const words = [name, status, reason, code].filter(
    word => word && /^[\w.-]{1,40}$/.test(String(word)),
  );
  return words.join(' ') + (cause ? `, from ${kindOf(cause)}` : '');
}

/** Only a mistake in the code needs its place in it. */
function framesOf(error: unknown): string[] {
  if (
    !(error instanceof Error) ||
    'reason' in error ||
    error.name === 'OfflineError'
  )
    return [];
  const stack = error.stack?.replace(error.message, '') ?? '';
  return (stack.match(/[\w.-]+:\d+:\d+/g) ?? []).slice(0, MOST_FRAMES);
}

/** `what` is the code's own words, with nothing of the user's. A failure that repeats keeps only its latest line. */
export function logFailure(what: string, error: unknown): Promise<void> {
  const entry = [`${what}: ${kindOf(error)}`, ...framesOf(error)].join(' at ');
  const line = `${new Date().toISOString()} ${entry}`;
  return inTurn(async () => {
    const earlier = (await readLogFile())
      .split('\n')
      .filter(one => one && !one.endsWith(`Z ${entry}`));
    await writeLogFile([...earlier, line].slice(-MOST_LINES).join('\n'));
    // A full disk must not turn one failure into two.
  }).catch(() => {});
}

export function logUncaughtErrors(): void {
  onUncaughtError(error => logFailure('Uncaught', error));
}

export async function logAsText(): Promise<string> {
  const { release, system, systemVersion, model } = appFacts();
  const lines = await inTurn(readLogFile);
  return `${release} on ${system} ${systemVersion}, ${model}\n\n${lines || 'Nothing has failed.'}\n`;
}
