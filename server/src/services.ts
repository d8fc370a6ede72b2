import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { createPool } from './db/connection';
import { createLogger } from './logger';
import { createSmtpMailer, type Mailer } from './mail/mailer';
import type { Settings } from './settings';
import { createWalletGateway, type WalletGateway } from './wallet/gateway';

export type Clock = () => Date;

/** Everything outside the process that the server depends on. */
export interface Services {
  pool: Pool;
  mailer: Mailer;
  /** Null when the wallet is not offered. */
  gateway: WalletGateway | null;
  clock: Clock;
  logger: Logger;
}

export function createServices(settings: Settings): Services {
  const logger = createLogger(settings.LOG_LEVEL);
  const gatewayUrl = settings.WALLET_GATEWAY_URL;
  return {
    pool: createPool(settings.DATABASE_URL, logger),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    gateway: gatewayUrl
      ? createWalletGateway(gatewayUrl, settings.WALLET_GATEWAY_KEY)
      : null,
    clock: () => new Date(),
    logger,
  };
}
