import type { Context } from '../context';
import type { TransactionRow } from '../db/schema';
import { enqueueJob, type JobPayloads } from '../jobs/queue';
import { changePayment, creditPayment } from '../payments/resolution';
import { failTransaction, loadTransaction } from '../transactions/store';
import type { Charge } from './gateway';

const ATTEMPTS_PER_DELAY_SECOND = 5;
const MAX_DELAY_SECONDS = 60;
const DEFAULT_DECLINE_REASON = 'Your card was declined.';

type ChargeJob = JobPayloads['chargeWallet'];

/** The first attempt is immediate; later ones slow from 1 s to 60 s apart. */
export async function queueWalletCharge(
  context: Context,
  job: ChargeJob
): Promise<void> {
  const delaySeconds = Math.ceil(job.attemptCount / ATTEMPTS_PER_DELAY_SECOND);
  await enqueueJob(context, 'chargeWallet', job, {
    jobKey: `chargeWallet:${job.paymentId}`,
    delaySeconds: Math.min(delaySeconds, MAX_DELAY_SECONDS),
  });
}

/** A payment that the back office failed is still credited if it was charged. */
function isAwaitingGateway({ status, failureKind }: TransactionRow): boolean {
  return status === 'pending' || failureKind === 'rejected';
}

/** Returns `missing` if the gateway has no such charge, `unknown` on an error. */
async function requestCharge(
  { gateway, cipher, logger }: Context,
  { id, amount, reference, status }: TransactionRow,
  encryptedToken: string | undefined
): Promise<Charge | 'missing' | 'unknown'> {
  if (!gateway) {
    logger.warn({ paymentId: id }, 'WALLET_GATEWAY_URL is not set');
    return 'unknown';
  }
  try {
    if (encryptedToken && status === 'pending') {
      const token = cipher.decryptJson<string>(encryptedToken);
      return await gateway.createCharge({ id, amount, reference, token });
    }
    return (await gateway.findCharge(id)) ?? 'missing';
  } catch (error) {
    logger.warn({ error, paymentId: id }, 'Wallet gateway request failed');
    return 'unknown';
  }
}

async function applyFinalCharge(
  context: Context,
  charge: Charge
): Promise<void> {
  await changePayment(context, { id: charge.id }, async (tx, payment) => {
    if (charge.status === 'succeeded' && isAwaitingGateway(payment)) {
      // The borrower paid on approving the sheet; a gateway outage earns no late fee.
      return creditPayment(tx, payment, { paidAt: payment.createdAt });
    }
    if (charge.status === 'failed' && payment.status === 'pending') {
      return failTransaction(
        tx,
        payment,
        'declined',
        charge.reason ?? DEFAULT_DECLINE_REASON
      );
    }
    return payment;
  });
}

/** Makes one gateway call, and queues itself again until the answer is final. */
export async function chargeWallet(
  context: Context,
  job: ChargeJob
): Promise<void> {
  const { paymentId, encryptedToken } = job;
  const payment = await loadTransaction(context, { id: paymentId });
  if (!isAwaitingGateway(payment)) {
    return;
  }
  const charge = await requestCharge(context, payment, encryptedToken);
  const nextJob = { paymentId, attemptCount: job.attemptCount + 1 };
  if (charge === 'unknown') {
    await queueWalletCharge(context, { ...nextJob, encryptedToken });
  } else if (charge === 'missing') {
    if (payment.status === 'pending') {
      await queueWalletCharge(context, nextJob);
    }
  } else if (charge.status === 'pending') {
    await queueWalletCharge(context, nextJob);
  } else {
    await applyFinalCharge(context, charge);
  }
}
