import {
  acceptanceSchema,
  applicationInputSchema,
  applicationSchema,
  documentParamsSchema,
  documentSchema,
  documentUploadSchema,
} from './applications';
import {
  appointmentChangeSchema,
  appointmentSchema,
  bookingSchema,
  daySlotsSchema,
  slotQuerySchema,
} from './appointments';
import { deletionRequestSchema, deletionStatusSchema } from './deletion';
import { loanSchema } from './loans';
import {
  createPageSchema,
  emptySchema,
  idParamsSchema,
  pageQuerySchema,
} from './primitives';
import { profileInputSchema, profileSchema } from './profile';
import type { Route } from './route';
import {
  paymentRequestSchema,
  transactionQuerySchema,
  transactionSchema,
} from './transactions';

/** Routes that take a borrower's access token. */
export const borrowerRoutes = {
  getProfile: {
    method: 'get',
    path: '/profile',
    summary: 'Get the profile',
    response: profileSchema,
  },
  saveProfile: {
    method: 'put',
    path: '/profile',
    summary: 'Save the whole profile',
    body: profileInputSchema,
    response: profileSchema,
  },

  listApplications: {
    method: 'get',
    path: '/applications',
    summary: 'List submitted applications, newest first',
    query: pageQuerySchema,
    response: createPageSchema(applicationSchema),
  },
  saveApplicationDraft: {
    method: 'post',
    path: '/applications',
    summary:
      'Create or update a draft; a submitted application is returned unchanged',
    body: applicationInputSchema,
    createsResource: true,
    response: applicationSchema,
  },
  getApplication: {
    method: 'get',
    path: '/applications/{id}',
    summary: 'Get an application',
    params: idParamsSchema,
    response: applicationSchema,
  },
  uploadDocument: {
    method: 'post',
    path: '/applications/{id}/documents',
    summary: 'Add a photo to a draft',
    params: idParamsSchema,
    body: documentUploadSchema,
    isMultipart: true,
    createsResource: true,
    response: documentSchema,
  },
  deleteDocument: {
    method: 'delete',
    path: '/applications/{id}/documents/{documentId}',
    summary: 'Remove a photo from a draft',
    params: documentParamsSchema,
    response: emptySchema,
  },
  submitApplication: {
    method: 'post',
    path: '/applications/{id}/submit',
    summary: 'Submit a draft',
    params: idParamsSchema,
    response: applicationSchema,
  },
  acceptOffer: {
    method: 'post',
    path: '/applications/{id}/accept',
    summary: 'Accept the offer',
    params: idParamsSchema,
    body: acceptanceSchema,
    response: applicationSchema,
  },
  declineOffer: {
    method: 'post',
    path: '/applications/{id}/decline',
    summary: 'Decline the offer',
    params: idParamsSchema,
    response: applicationSchema,
  },
  withdrawApplication: {
    method: 'post',
    path: '/applications/{id}/withdraw',
    summary: 'Withdraw an application',
    params: idParamsSchema,
    response: applicationSchema,
  },

  listLoans: {
    method: 'get',
    path: '/loans',
    summary: 'List loans, newest first',
    query: pageQuerySchema,
    response: createPageSchema(loanSchema),
  },
  getLoan: {
    method: 'get',
    path: '/loans/{id}',
    summary: 'Get a loan with its schedule and settlement quote',
    params: idParamsSchema,
    response: loanSchema,
  },
  getStatement: {
    method: 'get',
    path: '/loans/{id}/statement',
    summary: 'Download the statement',
    params: idParamsSchema,
    response: 'application/pdf',
  },

  createPayment: {
    method: 'post',
    path: '/payments',
    summary: 'Start a payment',
    body: paymentRequestSchema,
    requiresIdempotencyKey: true,
    createsResource: true,
    response: transactionSchema,
  },
  listTransactions: {
    method: 'get',
    path: '/transactions',
    summary: 'List transactions, newest first',
    query: transactionQuerySchema,
    response: createPageSchema(transactionSchema),
  },
  getTransaction: {
    method: 'get',
    path: '/transactions/{id}',
    summary: 'Get a transaction',
    params: idParamsSchema,
    response: transactionSchema,
  },
  getReceipt: {
    method: 'get',
    path: '/transactions/{id}/receipt',
    summary: 'Download the receipt of a payment that succeeded',
    params: idParamsSchema,
    response: 'application/pdf',
  },
  cancelTransfer: {
    method: 'post',
    path: '/transactions/{id}/cancel',
    summary: 'Cancel a pending bank transfer',
    params: idParamsSchema,
    response: transactionSchema,
  },

  listSlots: {
    method: 'get',
    path: '/slots',
    summary: "List a day's slots",
    query: slotQuerySchema,
    response: daySlotsSchema,
  },
  listAppointments: {
    method: 'get',
    path: '/appointments',
    summary: 'List appointments, latest first',
    query: pageQuerySchema,
    response: createPageSchema(appointmentSchema),
  },
  bookAppointment: {
    method: 'post',
    path: '/appointments',
    summary: 'Book a slot',
    body: bookingSchema,
    createsResource: true,
    response: appointmentSchema,
  },
  changeAppointment: {
    method: 'patch',
    path: '/appointments/{id}',
    summary: 'Reschedule or cancel an appointment',
    params: idParamsSchema,
    body: appointmentChangeSchema,
    response: appointmentSchema,
  },

  getDeletionStatus: {
    method: 'get',
    path: '/account/delete-request',
    summary: 'Get the pending deletion request, if any',
    response: deletionStatusSchema,
  },
  requestDeletion: {
    method: 'post',
    path: '/account/delete-request',
    summary: 'Ask for the account to be deleted',
    createsResource: true,
    response: deletionRequestSchema,
  },
  withdrawDeletion: {
    method: 'delete',
    path: '/account/delete-request',
    summary: 'Withdraw the pending deletion request',
    response: emptySchema,
  },
} as const satisfies Record<string, Route>;
