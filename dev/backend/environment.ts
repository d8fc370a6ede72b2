export const BACKOFFICE_API_KEY = 'development-back-office-key-not-secret';
export const WALLET_GATEWAY_KEY = 'development-wallet-gateway-key';

interface ServiceUrls {
  databaseUrl: string;
  smtpUrl: string;
  gatewayUrl: string;
}

/** Returns the server's settings for development and tests, on a free port. */
export function buildEnvironment({
  databaseUrl,
  smtpUrl,
  gatewayUrl,
}: ServiceUrls): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Example Credit <no-reply@example.com>',
    BACKOFFICE_API_KEY,
    DATA_KEY: Buffer.alloc(32, 'development').toString('base64'),
    LENDER_NAME: 'Example Credit Pte. Ltd.',
    LENDER_LICENCE: '000/2027',
    LENDER_UEN: '202600000A',
    LENDER_ADDRESS: '1 Example Street, #01-01, Singapore 000001',
    LENDER_PHONE: '+65 6000 0000',
    LENDER_BANK_NAME: 'Example Bank',
    LENDER_BANK_ACCOUNT: '000-000000-0',
    WALLET_GATEWAY_URL: gatewayUrl,
    WALLET_GATEWAY_KEY,
    PORT: '0',
  };
}
