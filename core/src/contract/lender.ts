import * as z from 'zod';
import { APP_PAYMENT_METHODS } from './transactions';

export const lenderSchema = z.object({
  name: z.string(),
  licence: z.string(),
  uen: z.string(),
  address: z.string(),
  phone: z.string(),
  bankName: z.string(),
  bankAccount: z.string(),
  paymentMethods: z.array(z.enum(APP_PAYMENT_METHODS)),
});
export type Lender = z.output<typeof lenderSchema>;
