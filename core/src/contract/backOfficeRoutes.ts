import {
  applicationQuerySchema,
  backOfficeApplicationSchema,
  disbursementSchema,
  noteBodySchema,
  offerInputSchema,
} from './applications';
import {
  appointmentOutcomeSchema,
  appointmentQuerySchema,
  backOfficeAppointmentSchema,
  openingHoursSchema,
} from './appointments';
import { backOfficeDeletionRequestSchema } from './deletion';
import {
  instalmentParamsSchema,
  loanQuerySchema,
  loanSchema,
  newLoanSchema,
} from './loans';
import {
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
  reasonBodySchema,
} from './primitives';
import { contactSchema } from './profile';
import type { Route } from './route';
import {
  backOfficeTransactionQuerySchema,
  confirmationSchema,
  externalPaymentSchema,
  refundRequestSchema,
  transactionSchema,
} from './transactions';

/** Routes that take the back office's API key. */
export const backOfficeRoutes = {
  listApplications: {
    method: 'get',
    path: '/backoffice/applications',
    summary: 'List submitted applications, newest first',
    query: applicationQuerySchema,
    response: createPageSchema(backOfficeApplicationSchema),
  },
  getApplication: {
    method: 'get',
    path: '/backoffice/applications/{id}',
    summary: "Get an application with the applicant's profile",
    params: idParamsSchema,
    response: backOfficeApplicationSchema,
  },
  getDocument: {
    method: 'get',
    path: '/backoffice/documents/{id}',
    summary: 'Open a photo',
    params: idParamsSchema,
    response: 'image/jpeg',
  },
  reviewApplication: {
    method: 'post',
    path: '/backoffice/applications/{id}/review',
    summary: 'Start the review',
    params: idParamsSchema,
    body: noteBodySchema,
    response: backOfficeApplicationSchema,
  },
  rejectApplication: {
    method: 'post',
    path: '/backoffice/applications/{id}/reject',
    summary: 'Reject an application',
    params: idParamsSchema,
    body: noteBodySchema,
    response: backOfficeApplicationSchema,
  },
  makeOffer: {
    method: 'post',
    path: '/backoffice/applications/{id}/offer',
    summary: 'Make or replace the offer',
    params: idParamsSchema,
    body: offerInputSchema,
    response: backOfficeApplicationSchema,
  },
  disburseLoan: {
    method: 'post',
    path: '/backoffice/applications/{id}/disburse',
    summary: 'Create the loan for an accepted offer',
    params: idParamsSchema,
    body: disbursementSchema,
    requiresIdempotencyKey: true,
    createsResource: true,
    response: loanSchema,
  },

  createLoan: {
    method: 'post',
    path: '/backoffice/loans',
    summary: "Create a walk-in or existing customer's loan",
    body: newLoanSchema,
    requiresIdempotencyKey: true,
    createsResource: true,
    response: loanSchema,
  },
  listLoans: {
    method: 'get',
    path: '/backoffice/loans',
    summary: 'List loans, newest first',
    query: loanQuerySchema,
    response: createPageSchema(loanSchema),
  },
  getLoan: {
    method: 'get',
    path: '/backoffice/loans/{id}',
    summary: 'Get a loan',
    params: idParamsSchema,
    response: loanSchema,
  },
  recordPayment: {
    method: 'post',
    path: '/backoffice/loans/{id}/payments',
    summary: 'Record money taken outside the app',
    params: idParamsSchema,
    body: externalPaymentSchema,
    requiresIdempotencyKey: true,
    createsResource: true,
    response: transactionSchema,
  },
  waiveFee: {
    method: 'post',
    path: '/backoffice/loans/{id}/instalments/{seq}/waive-fee',
    summary: "Waive an instalment's fee",
    params: instalmentParamsSchema,
    body: reasonBodySchema,
    response: loanSchema,
  },
  recordRefund: {
    method: 'post',
    path: '/backoffice/loans/{id}/refunds',
    summary: 'Record a refund of up to refundDue',
    params: idParamsSchema,
    body: refundRequestSchema,
    requiresIdempotencyKey: true,
    createsResource: true,
    response: transactionSchema,
  },
  closeLoan: {
    method: 'post',
    path: '/backoffice/loans/{id}/close',
    summary: 'End a loan unpaid',
    params: idParamsSchema,
    body: reasonBodySchema,
    response: loanSchema,
  },

  getBorrower: {
    method: 'get',
    path: '/backoffice/borrowers/{id}',
    summary: 'Get the contact details for a uid',
    params: idParamsSchema,
    response: contactSchema,
  },

  listTransactions: {
    method: 'get',
    path: '/backoffice/transactions',
    summary: 'Search transactions, newest first',
    query: backOfficeTransactionQuerySchema,
    response: createPageSchema(transactionSchema),
  },
  confirmPayment: {
    method: 'post',
    path: '/backoffice/transactions/{id}/confirm',
    summary: "Confirm that a payment's money arrived",
    params: idParamsSchema,
    body: confirmationSchema,
    response: transactionSchema,
  },
  failPayment: {
    method: 'post',
    path: '/backoffice/transactions/{id}/fail',
    summary: 'Fail a pending payment',
    params: idParamsSchema,
    body: reasonBodySchema,
    response: transactionSchema,
  },
  reversePayment: {
    method: 'post',
    path: '/backoffice/transactions/{id}/reverse',
    summary: 'Reverse a payment that succeeded',
    params: idParamsSchema,
    body: reasonBodySchema,
    response: transactionSchema,
  },

  getOpeningHours: {
    method: 'get',
    path: '/backoffice/opening-hours',
    summary: 'Get the opening hours',
    response: openingHoursSchema,
  },
  saveOpeningHours: {
    method: 'put',
    path: '/backoffice/opening-hours',
    summary: 'Replace the opening hours',
    body: openingHoursSchema,
    response: openingHoursSchema,
  },
  listAppointments: {
    method: 'get',
    path: '/backoffice/appointments',
    summary: 'List appointments',
    query: appointmentQuerySchema,
    response: createPageSchema(backOfficeAppointmentSchema),
  },
  setAppointmentOutcome: {
    method: 'patch',
    path: '/backoffice/appointments/{id}',
    summary: "Set an appointment's outcome",
    params: idParamsSchema,
    body: appointmentOutcomeSchema,
    response: backOfficeAppointmentSchema,
  },

  listDeletionRequests: {
    method: 'get',
    path: '/backoffice/deletion-requests',
    summary: 'List deletion requests',
    query: pageQuerySchema,
    response: createPageSchema(backOfficeDeletionRequestSchema),
  },
  completeDeletion: {
    method: 'post',
    path: '/backoffice/deletion-requests/{id}/complete',
    summary: "End a borrower's access and erase what need not be kept",
    params: idParamsSchema,
    response: backOfficeDeletionRequestSchema,
  },
} as const satisfies Record<string, Route>;
