import { useSubmittedDraftCleanup } from '../components/apply';
import { useReminders } from '../components/reminders';
import { useTransactions } from '../components/transactions';
import { useLender } from '../hooks';

/** What runs for as long as a borrower is signed in, whichever screen is open. */
export function SignedInEffects(): null {
  // Fetched before their screens are opened, so that those also work offline.
  useLender();
  useTransactions();

  useReminders();
  useSubmittedDraftCleanup();
  return null;
}
