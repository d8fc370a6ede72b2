import type { Cents, Timestamp } from '@lunas/core';
import { bigint, customType, uuid } from 'drizzle-orm/pg-core';

function normalizeTimestamp(value: string): Timestamp {
  return new Date(value).toISOString();
}

/** Has no SQL default anywhere: every time comes from the handed-in clock. */
export const instant = customType<{ data: Timestamp; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  // A prepared query also passes null through `toDriver`.
  toDriver: (value) => value && normalizeTimestamp(value),
  fromDriver: normalizeTimestamp,
});

export const cents = customType<{ data: Cents; driverData: string }>({
  dataType: () => 'bigint',
  fromDriver: Number,
});

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const identityColumns = {
  id: uuid().primaryKey().defaultRandom(),
  /** Insertion order, which breaks ties between equal timestamps. */
  ordinal: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
};
