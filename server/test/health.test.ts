import { createTemporaryDatabase, startBackend } from '@lunas/dev/backend';
import { expect, onTestFinished, test } from 'vitest';
import { sendRequest } from './support/http';

test('health is 200 while the database answers, and 503 once it does not', async () => {
  const database = await createTemporaryDatabase();
  const backend = await startBackend({
    databaseUrl: database.url,
    logLevel: 'silent',
  });
  onTestFinished(backend.close);

  const before = await sendRequest(backend, 'get', '/health');
  await database.drop();
  const after = await sendRequest(backend, 'get', '/health');

  expect([before.status, after.status]).toEqual([200, 503]);
});
