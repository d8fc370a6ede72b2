import { queryDatabase } from '@lunas/dev/backend';

/** Saves a test the 60 s after which a job's lock counts as abandoned. */
export function expireJobLocks(databaseUrl) {
  return queryDatabase(
    databaseUrl,
    "update graphile_worker._private_jobs set locked_at = locked_at - interval '60 s' where locked_at is not null"
  );
}

/** Terminates every other connection to the database of `databaseUrl`. */
export function terminateConnections(databaseUrl) {
  return queryDatabase(
    databaseUrl,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`
  );
}
