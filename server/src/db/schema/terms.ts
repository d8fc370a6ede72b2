import { LOAN_TYPES, RATE_CAP, TENURE_UNITS } from '@lunas/core';
import { sql, type Column } from 'drizzle-orm';
import { check, integer, pgEnum, type CheckBuilder } from 'drizzle-orm/pg-core';
import { cents } from './columns';

export const loanType = pgEnum('loan_type', LOAN_TYPES);
export const tenureUnit = pgEnum('tenure_unit', TENURE_UNITS);

export const tenureColumns = {
  tenure: integer().notNull(),
  tenureUnit: tenureUnit().notNull(),
};

/** Shared by offers and loans. Rates are in basis points. */
export const pricingColumns = {
  agreedRate: integer().notNull(),
  annualRate: integer().notNull(),
  lateFee: cents().notNull(),
  earlyFeePct: integer().notNull(),
  earlyFeeFreeDays: integer().notNull(),
};

export function createRateCapCheck(
  name: string,
  table: { annualRate: Column; agreedRate: Column }
): CheckBuilder {
  return check(
    name,
    sql`${table.annualRate} = least(${table.agreedRate}, ${sql.raw(String(RATE_CAP))})`
  );
}
