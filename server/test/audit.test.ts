import { backOfficeRoutes } from '@lunas/core';
import { expect, test } from 'vitest';
import { signInBorrower } from './support/accounts';
import { submitApplication } from './support/applications';
import { setUpBackend } from './support/backend';
import { createLoan, openLoan } from './support/loans';

const backend = setUpBackend();

function listAuditRecords(path) {
  return backend.query(
    'select action, resource_id, ip_address from audit_records where path = $1',
    [path]
  );
}

test('a write leaves an audit record', async () => {
  const loan = await openLoan(backend, '2027-01-20');
  const payment = await loan.recordCash(10_00);
  expect(
    await listAuditRecords(`/backoffice/loans/${loan.id}/payments`)
  ).toEqual([
    {
      action: 'recordPayment',
      resource_id: payment.id,
      ip_address: '127.0.0.1',
    },
  ]);
});

test('opening a photo leaves an audit record', async () => {
  const { documents } = await submitApplication(await signInBorrower(backend));
  await backend.backOffice.call(backOfficeRoutes.getDocument, {
    params: documents[0],
  });
  expect(await listAuditRecords(documents[0].storagePath)).toMatchObject([
    { action: 'getDocument' },
  ]);
});

test('reading a loan leaves no audit record', async () => {
  const loan = await createLoan(backend);
  await backend.backOffice.call(backOfficeRoutes.getLoan, { params: loan });
  expect(await listAuditRecords(`/backoffice/loans/${loan.id}`)).toEqual([]);
});
