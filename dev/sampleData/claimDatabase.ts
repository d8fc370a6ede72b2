import { queryDatabase } from '../backend';

const MARKER_SCHEMA = 'lunas_sample_data';

/** Marks an empty database as the development one, and refuses any other that has tables. */
export async function claimDatabase(databaseUrl: string): Promise<void> {
  const foreignTables = await queryDatabase(
    databaseUrl,
    `select 1 from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema')
       and to_regnamespace($1) is null`,
    [MARKER_SCHEMA]
  );
  if (foreignTables.length > 0) {
    throw new Error(
      `Database ${new URL(databaseUrl).pathname.slice(1)} holds data that npm run dev did not seed. Set DATABASE_URL to an empty or new database.`
    );
  }
  await queryDatabase(
    databaseUrl,
    `create schema if not exists ${MARKER_SCHEMA}`
  );
}
