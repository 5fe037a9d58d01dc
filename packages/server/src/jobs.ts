import { sql } from 'drizzle-orm';
import { type ConstructorOptions, fromDrizzle, PgBoss } from 'pg-boss';

import { type Database, queryRows } from './database/open';
import { describeFault } from './faults';
import { logFault } from './log';

export interface JobOptions<Input> {
  /** A cron expression, in UTC. */
  schedule?: string;
  /** How long a run may take before it counts as lost with its server, and is tried again. */
  timeoutSeconds?: number;
  /** All the work that is left, going by the data. It replaces the queue at start, so a restore or a kill loses none. */
  backlog?: () => Promise<Input[]>;
  /** Whose work a job is. Accounts then take turns, so that one's long queue holds up no other's. */
  accountOf?: (input: Input) => string;
}

export interface Job<Input> {
  /** Pass a transaction, and the job is queued if and only if that commits. */
  enqueue(input: Input, db?: Database): Promise<void>;
  /** Starts on queued work now, instead of at the next poll. */
  wake(): void;
}

/** Durable background work, shared by all servers on one database. */
export interface Jobs {
  define<Input extends object>(
    name: string,
    options: JobOptions<Input>,
    /** `signal` aborts when the server stops. */
    run: (input: Input, signal: AbortSignal) => Promise<void>,
  ): Promise<Job<Input>>;
  /** Takes no more work, and waits a few seconds for what is running. Whatever is cut short runs again later. */
  stop(): Promise<void>;
}

/**
 * Jobs run in rounds, with one job of each account in a round; a later round has a lower priority.
 * A new job joins the round after its account's last, or the current one.
 */
async function nextPriority(
  db: Database,
  name: string,
  account: string,
): Promise<number> {
  const [queue] = await queryRows<{ priority: number | null }>(
    db,
    sql`select coalesce(min(priority) filter (where group_id = ${account}) - 1, max(priority)) as priority
      from pgboss.job where name = ${name} and state = 'created'`,
  );
  return queue?.priority ?? 0;
}

export async function startJobs(
  database: Database,
  options: ConstructorOptions,
  doesWork: boolean,
): Promise<Jobs> {
  const boss = new PgBoss({
    ...options,
    supervise: doesWork,
    schedule: doesWork,
    registerInstance: false,
  });
  const stopping = new AbortController();
  boss.on('error', error => logFault('The job queue failed', error));
  await boss.start();
  return {
    async define<Input extends object>(
      name: string,
      { schedule, timeoutSeconds = 900, backlog, accountOf }: JobOptions<Input>,
      run: (input: Input, signal: AbortSignal) => Promise<void>,
    ) {
      await boss.createQueue(name, {
        retryLimit: 5,
        retryDelay: 10,
        retryBackoff: true,
        expireInSeconds: timeoutSeconds,
      });
      if (schedule) await boss.schedule(name, schedule, {});
      if (backlog && doesWork) {
        // In this order, so that the backlog covers whatever another server had queued.
        await boss.deleteQueuedJobs(name);
        const rounds = new Map<string, number>();
        const jobs = (await backlog()).map(data => {
          const id = accountOf?.(data) ?? '';
          const priority = (rounds.get(id) ?? 1) - 1;
          rounds.set(id, priority);
          return { data, priority, group: id ? { id } : undefined };
        });
        if (jobs.length) await boss.insert(name, jobs);
      }
      const wake = (): void => {
        if (workerId) boss.notifyWorker(workerId);
      };
      const workerId: string | false =
        doesWork &&
        (await boss.work<Input>(
          name,
          { pollingIntervalSeconds: 10 },
          async jobs => {
            for (const { data } of jobs) {
              await run(data, stopping.signal)
                .catch((error: unknown) => {
                  if (!stopping.signal.aborted)
                    logFault('A job failed', error, {
                      job: name,
                      account: accountOf?.(data),
                    });
                  throw new Error(describeFault(error));
                })
                .finally(wake);
            }
          },
        ));
      return {
        wake,
        async enqueue(input: Input, db?: Database) {
          const id = accountOf?.(input);
          await boss.send(name, input, {
            ...(db && { db: fromDrizzle(db as never, sql) }),
            ...(id && {
              group: { id },
              priority: await nextPriority(db ?? database, name, id),
            }),
          });
          if (!db) wake();
        },
      };
    },
    stop() {
      stopping.abort();
      return boss.stop({ timeout: 5000 });
    },
  };
}
