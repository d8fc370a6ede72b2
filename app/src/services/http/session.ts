import { publicRoutes, type Tokens } from '@lunas/core';
import { ApiError, hasErrorCode } from '../ApiError';
import type { TokenStore } from '../Services';
import type { SendRequest } from './transport';

/** What a request was sent with. */
export interface Credentials {
  accessToken: string;
  /** Changes on sign-in and sign-out, so that a late reply cannot affect a later session. */
  generation: number;
}

export interface Session {
  startSession(tokens: Tokens): Promise<void>;
  endSession(): Promise<void>;
  getCredentials(): Promise<Credentials>;
  /** Requests that were refused with the same credentials share one refresh. */
  refreshCredentials(refused: Credentials): Promise<void>;
  expireSession(generation: number): Promise<void>;
  subscribeToExpiry(listener: () => void): () => void;
}

export function createSession(
  sendRequest: SendRequest,
  tokenStore: TokenStore
): Session {
  const expiryListeners = new Set<() => void>();
  let generation = 0;
  let cachedTokens: Promise<Tokens | null> | undefined;
  let pendingRefresh: Promise<void> | undefined;

  function loadTokens(): Promise<Tokens | null> {
    cachedTokens ??= tokenStore.readTokens().catch((error) => {
      cachedTokens = undefined;
      throw error;
    });
    return cachedTokens;
  }

  async function saveTokens(tokens: Tokens): Promise<void> {
    cachedTokens = Promise.resolve(tokens);
    await tokenStore.writeTokens(tokens);
  }

  async function deleteTokens(): Promise<void> {
    generation += 1;
    cachedTokens = Promise.resolve(null);
    await tokenStore.deleteTokens();
  }

  async function expireSession(expiredGeneration: number): Promise<void> {
    if (expiredGeneration === generation) {
      await deleteTokens();
      expiryListeners.forEach((listener) => listener());
    }
  }

  async function rotateTokens({ refreshToken }: Tokens): Promise<void> {
    const requestGeneration = generation;
    try {
      const tokens = await sendRequest(publicRoutes.refreshTokens, {
        body: { refreshToken },
      });
      if (requestGeneration === generation) {
        await saveTokens(tokens);
      }
    } catch (error) {
      // Only the server's refusal ends the session, never a lack of network.
      if (hasErrorCode(error, 'unauthorized')) {
        await expireSession(requestGeneration);
      }
      throw error;
    } finally {
      pendingRefresh = undefined;
    }
  }

  return {
    expireSession,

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

    async getCredentials() {
      const requestGeneration = generation;
      const tokens = await loadTokens();
      if (!tokens) {
        await expireSession(requestGeneration);
        throw new ApiError('unauthorized');
      }
      return { accessToken: tokens.accessToken, generation: requestGeneration };
    },

    async refreshCredentials(refused) {
      const tokens = await loadTokens();
      if (tokens?.accessToken === refused.accessToken) {
        pendingRefresh ??= rotateTokens(tokens);
        await pendingRefresh;
      }
      if (refused.generation !== generation) {
        throw new ApiError('unauthorized');
      }
    },

    subscribeToExpiry(listener) {
      expiryListeners.add(listener);
      return () => expiryListeners.delete(listener);
    },
  };
}
