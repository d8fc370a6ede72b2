import {
  createTemporaryDatabase,
  queryDatabase,
  startBackend,
  startCluster,
} from '@lunas/dev/backend';
import {
  afterAll,
  beforeAll,
  beforeEach,
  expect,
  onTestFinished,
} from 'vitest';

/** A Friday, and the start date of the reference loan. */
const DEFAULT_DATE = '2027-01-15';

/**
 * Gives a test file a backend on a database of its own. Its clock stands
 * still, and returns to 09:00 on `DEFAULT_DATE` before each test.
 */
export function setUpBackend() {
  let now;
  let database;
  const backend = {
    getTimestamp: () => now.toISOString(),
    /** `date` and `time` are Singapore's. */
    setClock(date, time = '09:00:00') {
      now = new Date(`${date}T${time}+08:00`);
    },
    query: (statement, values) =>
      queryDatabase(database.url, statement, values),
    async runJob(name) {
      await backend.query('select graphile_worker.add_job($1)', [name]);
      await expect
        .poll(() =>
          backend.query(
            'select last_error from graphile_worker.jobs where task_identifier = $1',
            [name]
          )
        )
        .toEqual([]);
    },
  };

  beforeAll(async () => {
    backend.setClock(DEFAULT_DATE);
    database = await createTemporaryDatabase();
    Object.assign(
      backend,
      await startBackend({ databaseUrl: database.url, clock: () => now })
    );
  });
  beforeEach(() => {
    backend.setClock(DEFAULT_DATE);
    backend.gateway.setMode('approve');
  });
  afterAll(async () => {
    await backend.close?.();
    await database?.drop();
  });
  return backend;
}

/** Starts a cluster that is closed when the current test ends. */
export async function startTestCluster() {
  const cluster = await startCluster();
  onTestFinished(() => cluster.close());
  return cluster;
}
