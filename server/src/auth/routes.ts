import { runInTransaction } from '../db/transaction';
import { ApiError } from '../errors';
import type { PublicHandlers } from '../http/handlers';
import { consumeRateLimit, getNetworkKey } from '../http/rateLimits';
import { redeemCode, sendCode } from './codes';
import { endSession, refreshSession, startSession } from './sessions';

const CODE_ERROR_MESSAGES = {
  code_invalid: 'The code is wrong',
  code_expired: 'The code has expired; request a new one',
};

export const publicHandlers = {
  async requestCode(context, { body, ipAddress }) {
    const network = getNetworkKey(ipAddress);
    await consumeRateLimit(context, 'codeRequestsPerNetwork', network);
    await runInTransaction(context, (tx) => sendCode(tx, body.email));
    return {};
  },

  async verifyCode(context, { body, ipAddress }) {
    const network = getNetworkKey(ipAddress);
    await consumeRateLimit(context, 'codeAttemptsPerNetwork', network);
    const result = await runInTransaction(context, async (tx) => {
      const outcome = await redeemCode(tx, body.email, body.code);
      return outcome === 'redeemed'
        ? startSession(tx, body.email)
        : new ApiError(outcome, CODE_ERROR_MESSAGES[outcome]);
    });
    if (result instanceof ApiError) {
      throw result;
    }
    return result;
  },

  async refreshTokens(context, { body, ipAddress }) {
    const network = getNetworkKey(ipAddress);
    await consumeRateLimit(context, 'refreshesPerNetwork', network);
    return refreshSession(context, body.refreshToken);
  },

  async signOut(context, { body, bearerToken }) {
    const tokens = [body.refreshToken, bearerToken].filter(
      (token) => token !== undefined
    );
    if (tokens.length === 0) {
      throw new ApiError(
        'unauthorized',
        'refreshToken or a bearer token is required'
      );
    }
    for (const token of tokens) {
      await endSession(context, token);
    }
    return {};
  },
} satisfies Partial<PublicHandlers>;
