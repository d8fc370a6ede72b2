import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@lunas/core';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';
import { desc, eq, lt } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import { getTimestamp, type Context, type TxContext } from '../context';
import { signInCodes } from '../db/schema';
import { acquireAdvisoryLock } from '../db/transaction';
import { createRateLimitError } from '../errors';
import { composeSignInMail } from '../mail/messages';
import { queueSignInMail } from '../mail/queue';

const MAX_ATTEMPTS = 5;
const MAX_UNUSED_CODES_PER_HOUR = 5;
const RETENTION_HOURS = 24;

type CodeRow = typeof signInCodes.$inferSelect;

/** Returns the codes of `email`, newest first. Parallel requests wait here. */
async function lockCodes(tx: TxContext, email: string): Promise<CodeRow[]> {
  const emailHmac = tx.cipher.computeHmac(email);
  await acquireAdvisoryLock(tx, `sign-in:${emailHmac}`);
  return tx.db
    .select()
    .from(signInCodes)
    .where(eq(signInCodes.emailHmac, emailHmac))
    .orderBy(desc(signInCodes.ordinal));
}

function computeCodeHmac(
  { cipher }: Context,
  email: string,
  code: string
): string {
  return cipher.computeHmac(`${email}:${code}`);
}

function assertBelowHourlyLimit(codes: CodeRow[], now: Date): void {
  const unusedCodes = codes.filter(({ isUsed }) => !isUsed);
  const limitingCode = unusedCodes[MAX_UNUSED_CODES_PER_HOUR - 1];
  const retryAt = limitingCode && addHours(limitingCode.createdAt, 1);
  if (retryAt && retryAt > now) {
    throw createRateLimitError(retryAt.getTime() - now.getTime());
  }
}

/** Mails a new code, which replaces any earlier one. It reads no account. */
export async function sendCode(tx: TxContext, email: string): Promise<void> {
  assertBelowHourlyLimit(await lockCodes(tx, email), tx.clock());
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0'
  );
  await tx.db.insert(signInCodes).values({
    emailHmac: tx.cipher.computeHmac(email),
    codeHmac: computeCodeHmac(tx, email, code),
    createdAt: getTimestamp(tx),
  });
  await queueSignInMail(tx, email, composeSignInMail(code));
}

function isRedeemable(code: CodeRow, now: Date): boolean {
  return (
    !code.isUsed &&
    code.attemptCount < MAX_ATTEMPTS &&
    now < addMinutes(code.createdAt, SIGN_IN_CODE_LIFETIME_MINUTES)
  );
}

/** Returns a refusal instead of throwing it, so that the attempt is committed. */
export async function redeemCode(
  tx: TxContext,
  email: string,
  code: string
): Promise<'redeemed' | 'code_invalid' | 'code_expired'> {
  const [latest, ...replacedCodes] = await lockCodes(tx, email);
  if (!latest) {
    return 'code_invalid';
  }
  if (!isRedeemable(latest, tx.clock())) {
    return 'code_expired';
  }
  const codeHmac = computeCodeHmac(tx, email, code);
  const isMatch = latest.codeHmac === codeHmac;
  await tx.db
    .update(signInCodes)
    .set({ attemptCount: latest.attemptCount + 1, isUsed: isMatch })
    .where(eq(signInCodes.id, latest.id));
  if (isMatch) {
    return 'redeemed';
  }
  const isReplaced = replacedCodes.some((row) => row.codeHmac === codeHmac);
  return isReplaced ? 'code_expired' : 'code_invalid';
}

export async function purgeExpiredCodes({ db, clock }: Context): Promise<void> {
  const cutoff = subHours(clock(), RETENTION_HOURS).toISOString();
  await db.delete(signInCodes).where(lt(signInCodes.createdAt, cutoff));
}
