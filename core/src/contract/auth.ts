import * as z from 'zod';
import { emailSchema } from './primitives';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

/** Removes what people paste along with a code: `123 456`, `123-456`. */
export function normalizeSignInCode(input: string): string {
  return input.normalize('NFKC').replace(/[\s-]/g, '');
}

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .max(32)
    .overwrite(normalizeSignInCode)
    .regex(/^\d{6}$/, 'Must be six digits'),
});

export const refreshRequestSchema = z.object({
  refreshToken: z.string().min(1).max(200),
});

export const signOutRequestSchema = refreshRequestSchema.partial();

export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Tokens = z.output<typeof tokensSchema>;

export const signInResultSchema = tokensSchema.extend({ isNew: z.boolean() });
