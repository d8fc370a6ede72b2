import {
  createTemporaryDatabase,
  queryDatabase,
  startBackend,
} from '@lunas/dev/backend';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { createEmail } from './support/accounts';
import { createLoan } from './support/loans';

let database;
let backend;

function startBackendOn(date) {
  return startBackend({
    databaseUrl: database.url,
    clock: () => new Date(`${date}T09:00:00+08:00`),
    logLevel: 'silent',
  });
}

function runQuery(statement) {
  return queryDatabase(database.url, statement);
}

beforeEach(async () => {
  database = await createTemporaryDatabase();
  backend = await startBackendOn('2027-01-15');
});
afterEach(async () => {
  await backend.close();
  await database.drop();
});

test('a nightly fee run that was missed is made up at start', async () => {
  await createLoan(backend);
  await expect
    .poll(() => runQuery('select from graphile_worker._private_known_crontabs'))
    .toHaveLength(2);
  await backend.close();
  await runQuery(
    "update graphile_worker._private_known_crontabs set known_since = now() - interval '2 days', last_execution = null"
  );

  backend = await startBackendOn('2027-02-16');
  await expect
    .poll(() => runQuery("select from transactions where type = 'fee'"))
    .toHaveLength(1);
});

test("jobs still run after a job's result could not be saved", async () => {
  // Fails the first deletion of a job. A sequence survives the rollback.
  await runQuery(`
    create sequence deletion_count;
    create function fail_once() returns trigger language plpgsql
      as $$ begin assert nextval('deletion_count') > 1; return old; end $$;
    create trigger fail_once before delete on graphile_worker._private_jobs
      for each row execute function fail_once()`);
  await backend.signIn(createEmail());
  await expect
    .poll(() => runQuery('select from deletion_count where is_called'))
    .toHaveLength(1);

  expect(await backend.signIn(createEmail())).toHaveProperty('tokens');
});
