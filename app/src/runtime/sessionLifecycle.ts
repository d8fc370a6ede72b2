import { DEFAULT_PREFERENCES } from '../stores/preferencesStore';
import { SIGNED_OUT_SESSION } from '../stores/sessionStore';
import type { Runtime } from './runtime';

/** Deletes the phone's copies of what the server holds. */
async function deleteServerData({
  services,
  queryClient,
  persistOptions,
}: Runtime): Promise<void> {
  queryClient.removeQueries();
  await Promise.all([
    persistOptions.persister.removeClient(),
    services.notifications.clearReminders(),
    services.sharing.deleteSharedFiles(),
  ]);
}

/** Deletes what exists only on this phone. */
async function deleteLocalData(runtime: Runtime): Promise<void> {
  runtime.preferencesStore.setState(DEFAULT_PREFERENCES);
  runtime.paymentsStore.getState().clearPayments();
  await runtime.draftStore.getState().discardDraft();
}

export async function signIn(
  runtime: Runtime,
  email: string,
  code: string
): Promise<void> {
  const { isNew } = await runtime.services.api.verifyCode(email, code);
  if (runtime.sessionStore.getState().email !== email) {
    await Promise.all([deleteServerData(runtime), deleteLocalData(runtime)]);
  }
  runtime.sessionStore.setState({
    status: 'signedIn',
    email,
    codeRequest: null,
    isFirstSignIn: isNew,
  });
}

export async function signOut(runtime: Runtime): Promise<void> {
  await runtime.services.api.signOut();
  runtime.sessionStore.setState(SIGNED_OUT_SESSION);
  await Promise.all([deleteServerData(runtime), deleteLocalData(runtime)]);
}

/** Keeps the draft and any unanswered payment, in case the same borrower signs in again. */
export async function expireSession(runtime: Runtime): Promise<void> {
  const { status, email } = runtime.sessionStore.getState();
  if (status === 'signedIn') {
    runtime.sessionStore.setState({
      ...SIGNED_OUT_SESSION,
      status: 'expired',
      email,
    });
    await deleteServerData(runtime);
  }
}
