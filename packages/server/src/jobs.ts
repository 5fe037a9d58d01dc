import { sql } from 'drizzle-orm';
import { type ConstructorOptions, fromDrizzle, PgBoss } from 'pg-boss';

import type { Database } from './database/open';
import { describeFault } from './faults';

export interface JobOptions<Input> {
  /** A cron expression, in UTC. */
  schedule?: string;
  /** How long a run may take before it counts as lost with its server, and is tried again. */
  timeoutSeconds?: number;
  /** All the work that is left, going by the data. It replaces the queue at start, so a restore or a kill loses none. */
  backlog?: () => Promise<Input[]>;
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
    run: (input: Input) => Promise<void>,
  ): Promise<Job<Input>>;
  /** Takes no more work, and waits a few seconds for what is running. Whatever is cut short runs again later. */
  stop(): Promise<void>;
}

export async function startJobs(
  options: ConstructorOptions,
  doesWork: boolean,
): Promise<Jobs> {
  const boss = new PgBoss({
    ...options,
    supervise: doesWork,
    schedule: doesWork,
    registerInstance: false,
  });
  let isStopping = false;
  boss.on('error', error =>
    console.error('The job queue failed:', describeFault(error)),
  );
  await boss.start();
  return {
    async define<Input extends object>(
      name: string,
      { schedule, timeoutSeconds = 900, backlog }: JobOptions<Input>,
      run: (input: Input) => Promise<void>,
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
        const jobs = (await backlog()).map(data => ({ data }));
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
            try {
              for (const job of jobs) await run(job.data);
            } catch (error) {
              const reason = describeFault(error);
              if (!isStopping) console.error(`The job ${name} failed:`, reason);
              throw new Error(reason);
            } finally {
              wake();
            }
          },
        ));
      return {
        wake,
        async enqueue(input, db) {
          await boss.send(
            name,
            input,
            db ? { db: fromDrizzle(db as never, sql) } : {},
          );
          if (!db) wake();
        },
      };
    },
    stop() {
      isStopping = true;
      return boss.stop({ timeout: 5000 });
    },
  };
}
