import type { InboxMessage } from '../backend';

export const PAYMENT_MODES = ['confirm', 'hold', 'fail'] as const;
export type PaymentMode = (typeof PAYMENT_MODES)[number];

/** What the panel needs that the back-office API does not have. */
export interface PanelState {
  paymentMode: PaymentMode;
  messages: InboxMessage[];
}
