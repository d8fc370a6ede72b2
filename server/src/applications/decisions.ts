import {
  applyRateCap,
  validateTerms,
  type RouteBody,
  type backOfficeRoutes,
} from '@lunas/core';
import { isDeepStrictEqual } from 'node:util';
import { getToday, type TxContext } from '../context';
import { getSingleRow } from '../db/rows';
import { offers } from '../db/schema';
import { ApiError, assertNoFieldErrors } from '../errors';
import type { LoanAccount } from '../loans/account';
import { createLoan } from '../loans/creation';
import {
  composeDisbursementMail,
  composeOfferMail,
  composeRejectionMail,
} from '../mail/messages';
import { queueAccountMail } from '../mail/queue';
import { applyAction, applyActionOnce } from './status';
import { lockApplication, type StoredApplication } from './store';

type OfferRequest = RouteBody<typeof backOfficeRoutes.makeOffer>;
type DisbursementRequest = RouteBody<typeof backOfficeRoutes.disburseLoan>;

export async function makeOffer(
  tx: TxContext,
  application: StoredApplication,
  { note, ...terms }: OfferRequest
): Promise<void> {
  const { id: applicationId, userId, loanType } = application;
  assertNoFieldErrors(
    validateTerms({ ...terms, loanType, principal: terms.amount })
  );

  const offer = {
    ...terms,
    agreedRate: terms.annualRate,
    annualRate: applyRateCap(terms.annualRate),
  };
  const [currentOffer] = application.offers;
  const isRepeat =
    application.status === 'offered' &&
    isDeepStrictEqual(currentOffer, { ...currentOffer, ...offer });
  if (isRepeat) {
    return;
  }
  await applyAction(tx, application, 'offer', note);
  await tx.db.insert(offers).values({ ...offer, applicationId });
  await queueAccountMail(tx, userId, composeOfferMail(offer));
}

export async function acceptOffer(
  tx: TxContext,
  application: StoredApplication,
  offerId: string | undefined
): Promise<void> {
  const [offer] = application.offers;
  if (offer && offerId && offer.id !== offerId) {
    throw new ApiError('offer_changed', 'offerId is not the current offer');
  }
  await applyActionOnce(tx, application, 'accept');
}

export async function rejectApplication(
  tx: TxContext,
  application: StoredApplication,
  note: string | undefined
): Promise<void> {
  if (application.status !== 'rejected') {
    await applyAction(tx, application, 'reject', note);
    await queueAccountMail(tx, application.userId, composeRejectionMail());
  }
}

export async function disburseLoan(
  tx: TxContext,
  applicationId: string,
  {
    loanId,
    method,
    startDate = getToday(tx),
  }: DisbursementRequest & { loanId: string }
): Promise<LoanAccount> {
  const application = await lockApplication(tx, { id: applicationId });
  await applyAction(tx, application, 'disburse');
  const offer = getSingleRow(application.offers);
  const loan = await createLoan(tx, {
    id: loanId,
    userId: application.userId,
    applicationId,
    loanType: application.loanType,
    principal: offer.amount,
    tenure: offer.tenure,
    tenureUnit: offer.tenureUnit,
    agreedRate: offer.agreedRate,
    lateFee: offer.lateFee,
    earlyFeePct: offer.earlyFeePct,
    earlyFeeFreeDays: offer.earlyFeeFreeDays,
    startDate,
    disbursementMethod: method,
    payments: [],
  });
  await queueAccountMail(tx, loan.userId, composeDisbursementMail(loan));
  return loan;
}
