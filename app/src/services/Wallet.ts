import type { Cents } from '@lunas/core';

export interface WalletCharge {
  amount: Cents;
  payeeName: string;
}

export interface Wallet {
  provider: 'apple_pay' | 'google_pay';
  isAvailable(): Promise<boolean>;
  /** Shows the payment sheet. Resolves to null when the borrower closes it. */
  requestToken(charge: WalletCharge): Promise<string | null>;
}
