// The built command in a process of its own, for tests and benchmarks. Run `npm run build:server` first.
import { execFile, spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import type { Session } from '@home-equipment/data/api/auth';

const COMMAND = fileURLToPath(
  new URL('../../../bin/home-equipment.js', import.meta.url),
);

export interface ProcessOptions {
  dataFolder: string;
  /** Settings. Nothing is inherited from this process. */
  env?: Record<string, string | undefined>;
  /** What runs the command, in place of plain Node: such as `[node, '--max-old-space-size=256']`. */
  launcher?: [string, ...string[]];
}

export interface ServerProcess {
  url: string;
  pid: number;
  /** All that it has written to its error output. */
  errors(): string;
  /** Waits for output after the last match, and gives the pattern's first group. */
  printed(pattern: RegExp): Promise<string>;
  /** Signs in with the printed code, so it needs a server with no SMTP set. */
  signIn(email: string): Promise<Session>;
  /** Resolves when the process is gone. */
  stop(signal?: NodeJS.Signals): Promise<void>;
}

function invocation(
  { dataFolder, env, launcher = [process.execPath] }: ProcessOptions,
  args: string[],
): [string, string[], { env: NodeJS.ProcessEnv }] {
  const [program, ...leading] = launcher;
  return [
    program,
    [...leading, COMMAND, ...args, '--data', dataFolder],
    { env: { PORT: '0', RECALL_FEED_URL: 'off', ...env } },
  ];
}

/** Runs an operator's command on the data folder, and gives its output. It rejects if the command fails. */
export async function runCommand(
  options: ProcessOptions,
  ...args: string[]
): Promise<string> {
  const { stdout } = await promisify(execFile)(...invocation(options, args));
  return stdout;
}

export async function startServerProcess(
  options: ProcessOptions,
): Promise<ServerProcess> {
  const child = spawn(...invocation(options, ['serve']));
  const activity = new EventEmitter();
  let unread = '';
  let errors = '';
  let hasEnded = false;
  child.stdout.on('data', chunk => {
    unread += chunk;
    activity.emit('change');
  });
  child.stderr.on('data', chunk => (errors += chunk));
  child.on('close', () => {
    hasEnded = true;
    activity.emit('change');
  });
  const exited = once(child, 'exit');

  async function printed(pattern: RegExp): Promise<string> {
    for (;;) {
      const match = pattern.exec(unread);
      if (match) {
        unread = unread.slice(match.index + match[0].length);
        return match[1] ?? match[0];
      }
      if (hasEnded) throw new Error(`The server has ended. ${errors}`);
      await once(activity, 'change');
    }
  }

  const url = await printed(/is at (\S+)\n/);
  async function post(route: string, body: object): Promise<unknown> {
    const response = await fetch(`${url}/api/auth/${route}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(await response.text());
    return response.json();
  }

  return {
    url,
    pid: child.pid as number,
    errors: () => errors,
    printed,
    async signIn(email) {
      await post('email', { email });
      const code = await printed(/code: (\d{6})/);
      return (await post('code', { email, code })) as Session;
    },
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}
