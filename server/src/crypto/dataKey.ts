import type { Context } from '../context';
import { dataKey } from '../db/schema';

/**
 * Records the key's fingerprint on the first start and refuses any other key
 * later, so that no database holds rows encrypted under two keys.
 */
export async function verifyDataKey({ db, cipher }: Context): Promise<void> {
  const fingerprint = cipher.computeHmac('fingerprint');
  await db.insert(dataKey).values({ fingerprint }).onConflictDoNothing();
  const [stored] = await db.select().from(dataKey);
  if (stored?.fingerprint !== fingerprint) {
    throw new Error('DATA_KEY is not the key that encrypted this database');
  }
}
