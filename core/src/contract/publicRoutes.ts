import * as z from 'zod';
import {
  codeRequestSchema,
  codeVerificationSchema,
  refreshRequestSchema,
  signInResultSchema,
  signOutRequestSchema,
  tokensSchema,
} from './auth';
import { lenderSchema } from './lender';
import { emptySchema } from './primitives';
import type { Route } from './route';

/** Routes that need no token. */
export const publicRoutes = {
  getHealth: {
    method: 'get',
    path: '/health',
    summary: 'Check that the database answers',
    response: z.object({ status: z.literal('ok') }),
  },
  getLender: {
    method: 'get',
    path: '/lender',
    summary: "Get the lender's particulars and payment methods",
    response: lenderSchema,
  },
  requestCode: {
    method: 'post',
    path: '/auth/request',
    summary: 'Send a sign-in code by e-mail',
    body: codeRequestSchema,
    response: emptySchema,
  },
  verifyCode: {
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a sign-in code for tokens',
    body: codeVerificationSchema,
    response: signInResultSchema,
  },
  refreshTokens: {
    method: 'post',
    path: '/auth/refresh',
    summary: 'Rotate the tokens',
    body: refreshRequestSchema,
    response: tokensSchema,
  },
  signOut: {
    method: 'post',
    path: '/auth/sign-out',
    summary: 'End the session of the refresh token or bearer token sent',
    body: signOutRequestSchema,
    response: emptySchema,
  },
} as const satisfies Record<string, Route>;
