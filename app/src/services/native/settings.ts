import Config from 'react-native-config';

interface GooglePaySettings {
  gateway: string;
  gatewayMerchantId: string;
  isTestEnvironment: boolean;
}

/** A null value turns that wallet off. */
export interface WalletSettings {
  applePayMerchantId: string | null;
  googlePay: GooglePaySettings | null;
}

export function readApiUrl(): string {
  const apiUrl = Config.API_URL ?? '';
  const allowedPrefixes = __DEV__ ? ['https://', 'http://'] : ['https://'];
  if (!allowedPrefixes.some((prefix) => apiUrl.startsWith(prefix))) {
    throw new Error(
      `API_URL must start with ${allowedPrefixes.join(' or ')}; got API_URL=${apiUrl}`
    );
  }
  return apiUrl;
}

export function readSentryDsn(): string | undefined {
  return Config.SENTRY_DSN || undefined;
}

export function readWalletSettings(): WalletSettings {
  const gateway = Config.GOOGLE_PAY_GATEWAY;
  const gatewayMerchantId = Config.GOOGLE_PAY_GATEWAY_MERCHANT_ID;
  const isTestEnvironment = Config.GOOGLE_PAY_ENVIRONMENT === 'TEST';
  return {
    applePayMerchantId: Config.APPLE_PAY_MERCHANT_ID || null,
    googlePay:
      gateway && gatewayMerchantId
        ? { gateway, gatewayMerchantId, isTestEnvironment }
        : null,
  };
}
