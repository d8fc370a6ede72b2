import { sql } from 'drizzle-orm';
import type { Context } from '../context';

// Job timing follows the database's clock, as graphile-worker does, so it is
// unaffected by the handed-in clock.

/** No job runs this long: its I/O has timeouts and long work is batched. */
const LOCK_TIMEOUT_SECONDS = 60;

export interface JobPayloads {
  sendMail: { encryptedMail: string };
  chargeWallet: {
    paymentId: string;
    /** Absent once the gateway has acknowledged the charge. */
    encryptedToken?: string;
    attemptCount: number;
  };
  chargeLateFees: object;
  purgeExpiredData: object;
}

interface JobOptions {
  delaySeconds?: number;
  /** Lower values run first. The default is 0. */
  priority?: number;
  maxAttempts?: number;
  /** A job replaces a waiting one that has the same key. */
  jobKey?: string;
}

/** In a transaction, the job commits or rolls back with the change that causes it. */
export async function enqueueJob<Name extends keyof JobPayloads>(
  { db }: Context,
  name: Name,
  payload: JobPayloads[Name],
  { delaySeconds = 0, priority = 0, maxAttempts, jobKey }: JobOptions
): Promise<void> {
  await db.execute(sql`
    select from graphile_worker.add_job(
      identifier => ${name},
      payload => ${JSON.stringify(payload)},
      run_at => now() + make_interval(secs => ${delaySeconds}),
      priority => ${priority},
      max_attempts => ${maxAttempts ?? null},
      job_key => ${jobKey ?? null}
    )`);
}

/** Frees the jobs of a killed server, which graphile-worker holds for 4 hours. */
export async function unlockAbandonedJobs({ db }: Context): Promise<void> {
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < now() - make_interval(secs => ${LOCK_TIMEOUT_SECONDS})
    having count(*) > 0`);
}

/** Deletes the jobs that will not be retried, and their encrypted payloads. */
export async function purgeExhaustedJobs({ db }: Context): Promise<void> {
  await db.execute(sql`
    select from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs where attempts >= max_attempts
    ))`);
}
