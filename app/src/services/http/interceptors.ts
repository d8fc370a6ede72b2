import { isAxiosError, type AxiosInstance } from 'axios';
import type { Credentials, Session } from './session';

declare module 'axios' {
  interface AxiosRequestConfig {
    sessionCredentials?: Credentials;
    isRetry?: boolean;
  }
}

/** Adds the access token to each request. A 401 causes one refresh, and a second one expiry. */
export function addSessionInterceptors(
  client: AxiosInstance,
  session: Session
): void {
  client.interceptors.request.use(async (config) => {
    config.sessionCredentials = await session.getCredentials();
    config.headers.setAuthorization(
      `Bearer ${config.sessionCredentials.accessToken}`
    );
    return config;
  });

  client.interceptors.response.use(undefined, async (error: unknown) => {
    const config =
      isAxiosError(error) && error.response?.status === 401
        ? error.config
        : undefined;
    if (!config?.sessionCredentials) {
      throw error;
    }
    if (config.isRetry) {
      await session.expireSession(config.sessionCredentials.generation);
      throw error;
    }
    await session.refreshCredentials(config.sessionCredentials);
    return client.request({ ...config, isRetry: true });
  });
}
