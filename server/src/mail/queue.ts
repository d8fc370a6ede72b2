import type { Context, TxContext } from '../context';
import { enqueueJob, type JobPayloads } from '../jobs/queue';
import { loadUser } from '../users/store';
import type { Mail } from './mailer';
import { composeSignature, type MailContent } from './messages';

// Retries back off exponentially: 6 attempts take 4 minutes, which is within a
// code's lifetime, and 100 take 23 days.
const SIGN_IN_MAIL_ATTEMPTS = 6;
const ACCOUNT_MAIL_ATTEMPTS = 100;

function encryptMail(
  { cipher }: Context,
  to: string,
  { subject, paragraphs }: MailContent
): string {
  const mail: Mail = { to, subject, text: `${paragraphs.join('\n\n')}\n` };
  return cipher.encryptJson(mail);
}

/** Goes ahead of other jobs, and is signed without digits that resemble a code. */
export async function queueSignInMail(
  tx: TxContext,
  email: string,
  { subject, paragraphs }: MailContent
): Promise<void> {
  const encryptedMail = encryptMail(tx, email, {
    subject,
    paragraphs: [...paragraphs, tx.lender.name],
  });
  await enqueueJob(
    tx,
    'sendMail',
    { encryptedMail },
    { priority: -1, maxAttempts: SIGN_IN_MAIL_ATTEMPTS }
  );
}

/** Queues a mail to a borrower, unless the account has been deleted. */
export async function queueAccountMail(
  tx: TxContext,
  userId: string,
  { subject, paragraphs }: MailContent
): Promise<void> {
  const { email, deletedAt } = await loadUser(tx, userId);
  if (!email || deletedAt) {
    return;
  }
  const encryptedMail = encryptMail(tx, email, {
    subject,
    paragraphs: [...paragraphs, composeSignature(tx.lender)],
  });
  await enqueueJob(
    tx,
    'sendMail',
    { encryptedMail },
    { priority: 1, maxAttempts: ACCOUNT_MAIL_ATTEMPTS }
  );
}

export async function sendQueuedMail(
  { mailer, cipher }: Context,
  { encryptedMail }: JobPayloads['sendMail']
): Promise<void> {
  await mailer.sendMail(cipher.decryptJson<Mail>(encryptedMail));
}
