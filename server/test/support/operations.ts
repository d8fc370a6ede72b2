import { addCalendarDays, borrowerRoutes, toSingaporeDate } from '@lunas/core';
import { BACKOFFICE_API_KEY } from '@lunas/dev/backend';
import { randomUUID } from 'node:crypto';
import { buildOpenApiDocument } from '../../src/http/openApi';
import { PROFILE, createEmail } from './accounts';
import {
  REQUESTED_TERMS,
  createImage,
  submitApplication,
} from './applications';
import { sendRequest } from './http';
import { createLoanStartingToday, startPayment } from './loans';

/** Every operation of the OpenAPI document. */
export const OPERATIONS = Object.entries(buildOpenApiDocument().paths).flatMap(
  ([path, pathItem]) =>
    Object.entries(pathItem).map(([method, operation]) => ({
      title: `${method.toUpperCase()} ${path}`,
      method,
      path,
      group: operation.tags[0],
      name: operation.operationId.split('_')[1],
      queryNames: (operation.parameters ?? [])
        .filter((parameter) => parameter.in === 'query')
        .map(({ name }) => name),
      mediaType: Object.keys(operation.requestBody?.content ?? {})[0],
    }))
);

/** Returns a valid body, as sent on the wire, for each operation that takes one. */
function buildValidBodies(loan, startAt) {
  const email = createEmail();
  const paidAt = new Date().toISOString();
  const { startDate } = loan;
  const pricing = {
    tenure: 12,
    tenureUnit: 'month',
    annualRate: 18,
    lateFee: 60,
    earlyFeePct: 1,
    earlyFeeFreeDays: 90,
  };
  const payment = { amount: 10, method: 'cash', paidAt, option: 'custom' };
  const note = 'A note';
  const reason = 'A reason';
  return {
    requestCode: { email },
    verifyCode: { email, code: '123456' },
    refreshTokens: { refreshToken: 'unknown' },
    signOut: { refreshToken: 'unknown' },
    saveProfile: { ...PROFILE, monthlyIncome: 4000 },
    saveApplicationDraft: {
      ...REQUESTED_TERMS,
      id: randomUUID(),
      amount: 5000,
    },
    uploadDocument: { kind: 'other', id: randomUUID() },
    acceptOffer: { offerId: randomUUID() },
    createPayment: {
      loanId: loan.id,
      option: 'custom',
      amount: 10,
      method: 'wallet',
      walletToken: 'token',
    },
    bookAppointment: { purpose: 'consultation', startAt, note },
    changeAppointment: { startAt },
    reviewApplication: { note },
    rejectApplication: { note },
    makeOffer: { ...pricing, amount: 5000, note },
    disburseLoan: { startDate, method: 'cash' },
    createLoan: {
      ...pricing,
      email,
      loanType: 'personal',
      principal: 5000,
      startDate,
      payments: [payment],
    },
    recordPayment: payment,
    recordRefund: { amount: 1, method: 'cash' },
    confirmPayment: { paidAt, amount: 10 },
    waiveFee: { reason },
    closeLoan: { reason },
    failPayment: { reason },
    reversePayment: { reason },
    saveOpeningHours: {
      weekly: [{ weekday: 1, opens: '09:00', closes: '17:00' }],
      closedDates: [startDate],
    },
    setAppointmentOutcome: { status: 'completed' },
  };
}

/** Gives a new borrower one of each resource, keyed by the path segment before its id. */
async function createResources(server, borrower, email) {
  const loan = await createLoanStartingToday(server, email);
  const application = await submitApplication(borrower);
  const { nextAvailableDate } = await borrower.call(borrowerRoutes.listSlots, {
    query: { date: addCalendarDays(toSingaporeDate(new Date()), 1) },
  });
  return {
    'borrowers': { id: loan.uid },
    'loans': loan,
    'instalments': { id: 1 },
    'transactions': await startPayment(borrower, loan),
    'applications': application,
    'documents': application.documents[0],
    'appointments': await borrower.call(borrowerRoutes.bookAppointment, {
      body: {
        purpose: 'consultation',
        startAt: `${nextAvailableDate}T10:00:00+08:00`,
      },
    }),
    'deletion-requests': await borrower.call(borrowerRoutes.requestDeletion),
  };
}

/**
 * Returns a sender of well-formed requests about one borrower's resources.
 * Each option of `sendOperation` replaces one part of the request.
 */
export async function createOperationSender(server) {
  const email = createEmail();
  const { client, tokens } = await server.signIn(email);
  const resources = await createResources(server, client, email);
  const validBodies = buildValidBodies(
    resources.loans,
    resources.appointments.startAt
  );
  const validTokens = {
    borrower: tokens.accessToken,
    backOffice: BACKOFFICE_API_KEY,
  };
  const photo = new Blob([await createImage().jpeg().toBuffer()]);

  function toFormData(fields) {
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.set(name, value));
    form.set('file', photo);
    return form;
  }

  function sendOperation(operation, options = {}) {
    const {
      token = validTokens[operation.group],
      body = validBodies[operation.name],
      query = '',
      pathParameter,
    } = options;
    const path = operation.path.replace(
      /([\w-]+)\/\{\w+\}/g,
      (_match, segment) =>
        `${segment}/${pathParameter ?? resources[segment].id}`
    );
    const isMultipart = operation.mediaType === 'multipart/form-data';
    return sendRequest(server, operation.method, `${path}?${query}`, {
      token,
      body: isMultipart ? toFormData(body) : body,
    });
  }

  return { sendOperation, validBodies, tokens };
}
