import { borrowerRoutes } from '@lunas/core';
import { BACKOFFICE_API_KEY } from '@lunas/dev/backend';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { signInBorrower } from './support/accounts';
import { submitApplication } from './support/applications';
import { setUpBackend } from './support/backend';
import { sendRequest } from './support/http';
import { startPayment } from './support/loans';

const GUIDE = readFileSync(
  new URL('../../docs/back-office.md', import.meta.url),
  'utf8'
);

/** An `http` block, and the `json` block after it if there is one. */
const EXAMPLE_PATTERN = /```http\n([^`]+)\n```(?:\n\n```json\n([^`]+)```)?/g;

const backend = setUpBackend();

function parseExample([, request, excerpt]) {
  const [head, body] = request.split('\n\n');
  const [requestLine, ...headerLines] = head.split('\n');
  const [method, path] = requestLine.split(' ');
  const headers = Object.fromEntries(
    headerLines.map((line) => line.split(': '))
  );
  return {
    method,
    path,
    headers,
    body,
    expectedBody: JSON.parse(excerpt ?? '{}'),
  };
}

/** What the borrower does before a request. Each returns placeholder values. */
const BORROWER_STEPS = {
  async '/backoffice/applications?status=submitted'(borrower) {
    const { id, documents } = await submitApplication(borrower);
    return { applicationId: id, documentId: documents[0].id };
  },
  async '/backoffice/appointments?date=2027-02-20'(
    borrower,
    { applicationId }
  ) {
    await borrower.call(borrowerRoutes.acceptOffer, {
      params: { id: applicationId },
    });
    const { id } = await borrower.call(borrowerRoutes.bookAppointment, {
      body: {
        purpose: 'document_signing',
        startAt: '2027-02-20T09:30:00+08:00',
      },
    });
    return { appointmentId: id };
  },
  async '/backoffice/transactions?reference={reference}'(borrower) {
    const [loan] = (await borrower.call(borrowerRoutes.listLoans)).items;
    const { id, reference } = await startPayment(borrower, loan, {
      amount: loan.nextInstalmentAmount,
    });
    return { loanId: loan.id, transactionId: id, reference };
  },
  async '/backoffice/deletion-requests'(borrower) {
    const { id } = await borrower.call(borrowerRoutes.requestDeletion);
    return { deletionRequestId: id };
  },
};

test('each request in the back-office guide gets the response shown', async () => {
  const examples = [...GUIDE.matchAll(EXAMPLE_PATTERN)].map(parseExample);
  expect(examples).toHaveLength(GUIDE.match(/```http/g).length);
  backend.setClock('2027-02-20');
  const borrower = await signInBorrower(backend);
  const values = {};

  for (const { method, path, headers, body, expectedBody } of examples) {
    Object.assign(values, await BORROWER_STEPS[path]?.(borrower, values));
    const filledPath = path.replace(
      /\{(\w+)\}/g,
      (_match, name) => values[name]
    );
    const response = await sendRequest(backend, method, filledPath, {
      token: BACKOFFICE_API_KEY,
      headers: { 'Idempotency-Key': '', ...headers },
      body,
    });
    expect(response.status, path).toBeLessThan(300);
    expect(response.body, path).toMatchObject(expectedBody);
  }
});
