import { publicRoutes, type Tokens } from '@lunas/core';
import { ApiError, hasErrorCode } from '../ApiError';
import type { TokenStore } from '../Services';
import type { SendRequest } from './transport';

export interface Session {
  startSession(tokens: Tokens): Promise<void>;
  endSession(): Promise<void>;
  /** Adds the access token. A 401 causes one refresh, and then expiry. */
  sendAuthorized: SendRequest;
  subscribeToExpiry(listener: () => void): () => void;
}

export function createSession(
  sendRequest: SendRequest,
  tokenStore: TokenStore
): Session {
  const expiryListeners = new Set<() => void>();
  let cachedTokens: Tokens | null | undefined;
  let pendingRefresh: Promise<void> | undefined;
  // Changes on sign-in and sign-out, so that a late reply cannot affect a later session.
  let generation = 0;

  async function loadTokens(): Promise<Tokens | null> {
    if (cachedTokens === undefined) {
      cachedTokens = await tokenStore.readTokens();
    }
    return cachedTokens;
  }

  async function requireTokens(requestGeneration: number): Promise<Tokens> {
    const tokens = await loadTokens();
    if (!tokens || requestGeneration !== generation) {
      throw new ApiError('unauthorized');
    }
    return tokens;
  }

  async function saveTokens(tokens: Tokens): Promise<void> {
    cachedTokens = tokens;
    await tokenStore.writeTokens(tokens);
  }

  async function deleteTokens(): Promise<void> {
    generation += 1;
    cachedTokens = null;
    await tokenStore.deleteTokens();
  }

  async function rotateTokens({ refreshToken }: Tokens): Promise<void> {
    const requestGeneration = generation;
    const tokens = await sendRequest(publicRoutes.refreshTokens, {
      body: { refreshToken },
    });
    if (requestGeneration === generation) {
      await saveTokens(tokens);
    }
  }

  /** Requests that were refused with the same tokens share one refresh. */
  async function refreshOnce(refusedTokens: Tokens): Promise<void> {
    if (refusedTokens === cachedTokens) {
      pendingRefresh ??= rotateTokens(refusedTokens).finally(() => {
        pendingRefresh = undefined;
      });
      await pendingRefresh;
    }
  }

  const sendWithRefresh: SendRequest = async (route, request) => {
    const requestGeneration = generation;
    const tokens = await requireTokens(requestGeneration);
    try {
      return await sendRequest(route, {
        ...request,
        accessToken: tokens.accessToken,
      });
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) {
        throw error;
      }
    }
    await refreshOnce(tokens);
    const { accessToken } = await requireTokens(requestGeneration);
    return sendRequest(route, { ...request, accessToken });
  };

  return {
    async startSession(tokens) {
      generation += 1;
      await saveTokens(tokens);
    },

    async endSession() {
      const tokens = await loadTokens();
      await deleteTokens();
      if (tokens) {
        // Signing out must work offline, so revocation is not awaited.
        sendRequest(publicRoutes.signOut, {
          body: { refreshToken: tokens.refreshToken },
        }).catch(() => undefined);
      }
    },

    async sendAuthorized(route, request) {
      const requestGeneration = generation;
      try {
        return await sendWithRefresh(route, request);
      } catch (error) {
        if (
          hasErrorCode(error, 'unauthorized') &&
          requestGeneration === generation
        ) {
          await deleteTokens();
          expiryListeners.forEach((listener) => listener());
        }
        throw error;
      }
    },

    subscribeToExpiry(listener) {
      expiryListeners.add(listener);
      return () => expiryListeners.delete(listener);
    },
  };
}
