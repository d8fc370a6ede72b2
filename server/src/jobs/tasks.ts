import type { Task, TaskList } from 'graphile-worker';
import { purgeAbandonedDrafts } from '../applications/drafts';
import { purgeExpiredCodes } from '../auth/codes';
import { purgeExpiredTokens } from '../auth/tokens';
import type { Context } from '../context';
import { eraseExpiredRecords } from '../deletion/retention';
import { purgeExpiredRateLimits } from '../http/rateLimits';
import { chargeLateFees } from '../loans/staleLoans';
import { scrubError } from '../logger';
import { sendQueuedMail } from '../mail/queue';
import { chargeWallet } from '../wallet/charge';
import { purgeExhaustedJobs, type JobPayloads } from './queue';

async function purgeExpiredData(context: Context): Promise<void> {
  await purgeExpiredCodes(context);
  await purgeExpiredTokens(context);
  await purgeExpiredRateLimits(context);
  await purgeAbandonedDrafts(context);
  await purgeExhaustedJobs(context);
  await eraseExpiredRecords(context);
}

export function createTaskList(context: Context): TaskList {
  function createTask<Payload>(
    runJob: (context: Context, payload: Payload) => Promise<void>
  ): Task {
    return async (payload) => {
      try {
        await runJob(context, payload as Payload);
      } catch (error) {
        // graphile-worker logs the message and stores it with the job.
        throw scrubError(error);
      }
    };
  }

  return {
    sendMail: createTask(sendQueuedMail),
    chargeWallet: createTask(chargeWallet),
    chargeLateFees: createTask(chargeLateFees),
    purgeExpiredData: createTask(purgeExpiredData),
  } satisfies Record<keyof JobPayloads, Task>;
}
