import {
  APPLICATION_STATUSES,
  getNextStatus,
  type ApplicationAction,
} from '@lunas/core';
import { getTimestamp, type TxContext } from '../context';
import type { ApplicationRow } from '../db/schema';
import { ApiError } from '../errors';
import { updateApplication } from './store';

/** Moves a locked application by `action`, or throws a 409. */
export async function applyAction(
  tx: TxContext,
  application: ApplicationRow,
  action: ApplicationAction,
  note = ''
): Promise<void> {
  const status = getNextStatus(application.status, action);
  if (!status) {
    throw new ApiError(
      'invalid_state',
      `Cannot ${action} an application in status ${application.status}`
    );
  }
  await updateApplication(tx, application.id, {
    status,
    history: [...application.history, { status, at: getTimestamp(tx), note }],
  });
}

/** Like `applyAction`, but does nothing if `action` led to the current status. */
export async function applyActionOnce(
  tx: TxContext,
  application: ApplicationRow,
  action: ApplicationAction,
  note?: string
): Promise<void> {
  const isRepeat = APPLICATION_STATUSES.some(
    (status) => getNextStatus(status, action) === application.status
  );
  if (!isRepeat) {
    await applyAction(tx, application, action, note);
  }
}
