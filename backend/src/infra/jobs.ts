import { sql } from 'kysely';
import type { Services } from '../services';

/**
 * Background work. A job finds what is due in the tables and is safe to run again, so there is no queue to lose in a
 * crash or to leave out of a backup. A long job returns early once `stopping` is aborted.
 */
export interface Job {
  name: string;
  everySec: number;
  run(services: Services, stopping: AbortSignal): Promise<void>;
}

export interface JobRunner {
  /** Runs a job now, or once more after its present run. Does nothing where another process is running it. */
  wake(job: Job): Promise<void>;
  /** Runs each job now and then at its interval. */
  schedule(jobs: Job[]): void;
  stop(): Promise<void>;
}

const LEASE_SEC = 15;

export function createJobRunner(services: () => Services): JobRunner {
  const stopping = new AbortController();
  const running = new Map<string, { done: Promise<void>; again: boolean }>();
  const timers: NodeJS.Timeout[] = [];

  // Leases use the database's time, which all processes share. One that is not renewed lapses after a crash.
  const leaseEnd = sql<string>`now() + make_interval(secs => ${LEASE_SEC})`;

  async function runLeased(job: Job): Promise<void> {
    const { db, log } = services();
    const taken = await db
      .insertInto('jobLeases')
      .values({ name: job.name, until: leaseEnd })
      .onConflict((conflict) =>
        conflict
          .column('name')
          .doUpdateSet({ until: leaseEnd })
          .where('jobLeases.until', '<', sql<string>`now()`),
      )
      .returning('name')
      .executeTakeFirst();
    if (!taken) return;
    const renew = db.updateTable('jobLeases').set({ until: leaseEnd }).where('name', '=', job.name);
    const renewal = setInterval(
      () =>
        void renew.execute().catch((error: unknown) => log.warn({ err: error, job: job.name }, 'lease not renewed')),
      (LEASE_SEC * 1000) / 3,
    );
    try {
      await job.run(services(), stopping.signal);
    } finally {
      clearInterval(renewal);
      await db.deleteFrom('jobLeases').where('name', '=', job.name).execute();
    }
  }

  function wake(job: Job): Promise<void> {
    const present = running.get(job.name);
    if (present) {
      present.again = true;
      return present.done;
    }
    const run = { again: true, done: Promise.resolve() };
    running.set(job.name, run);
    run.done = (async () => {
      while (run.again && !stopping.signal.aborted) {
        run.again = false;
        await runLeased(job).catch((error: unknown) =>
          services().log.error({ err: error, job: job.name }, 'job failed'),
        );
      }
      running.delete(job.name);
    })();
    return run.done;
  }

  return {
    wake,
    schedule(jobs) {
      for (const job of jobs) {
        void wake(job);
        timers.push(setInterval(() => void wake(job), job.everySec * 1000));
      }
    },
    async stop() {
      stopping.abort();
      timers.forEach(clearInterval);
      await Promise.all([...running.values()].map((run) => run.done));
    },
  };
}
