import { run, type Runner } from 'graphile-worker';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../context';
import { createWorkerLogger } from '../logger';
import { unlockAbandonedJobs } from './queue';
import { createTaskList } from './tasks';

const CONCURRENT_JOBS = 5;
const POLL_INTERVAL_MS = 1000;
const RECOVERY_INTERVAL_MS = 2000;

// In UTC: midnight and 03:00 in Singapore. `fill` makes up a missed run at start.
const CRONTAB = `
0 16 * * * chargeLateFees ?fill=1d
0 19 * * * purgeExpiredData ?fill=1d
`;

export interface Worker {
  /** Waits for the jobs in progress. */
  stop(): Promise<void>;
}

function startRunner(context: Context): Promise<Runner> {
  return run({
    pgPool: context.pool,
    taskList: createTaskList(context),
    crontab: CRONTAB,
    concurrency: CONCURRENT_JOBS,
    pollInterval: POLL_INTERVAL_MS,
    logger: createWorkerLogger(context.logger),
    noHandleSignals: true,
    // Losing the connection while a job's result is saved then stops the
    // runner. Without batching it is an unhandled rejection, which ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}

/** Runs jobs, restarts the runner if it stops, and frees abandoned jobs. */
export async function startWorker(context: Context): Promise<Worker> {
  const stopController = new AbortController();
  const { signal } = stopController;
  let runner: Runner | undefined;

  async function ensureRunner(): Promise<void> {
    if (runner) {
      return;
    }
    runner = await startRunner(context);
    void Promise.allSettled([runner.promise]).then(() => {
      runner = undefined;
    });
  }

  async function recoverUntilStopped(): Promise<void> {
    while (!signal.aborted) {
      try {
        await sleep(RECOVERY_INTERVAL_MS, undefined, { signal });
        await ensureRunner();
        await unlockAbandonedJobs(context);
      } catch (error) {
        if (!signal.aborted) {
          context.logger.warn({ error }, 'Job recovery failed');
        }
      }
    }
  }

  await ensureRunner();
  const recovery = recoverUntilStopped();
  return {
    async stop() {
      stopController.abort();
      await recovery;
      // `stop` rejects if the runner is already stopping by itself.
      await Promise.allSettled([runner?.stop(), runner?.promise]);
    },
  };
}
