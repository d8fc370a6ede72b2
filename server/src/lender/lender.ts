import type { Lender } from '@lunas/core';
import type { Services } from '../services';
import type { Settings } from '../settings';

export function buildLender(settings: Settings, { gateway }: Services): Lender {
  return {
    name: settings.LENDER_NAME,
    licence: settings.LENDER_LICENCE,
    uen: settings.LENDER_UEN,
    address: settings.LENDER_ADDRESS,
    phone: settings.LENDER_PHONE,
    bankName: settings.LENDER_BANK_NAME,
    bankAccount: settings.LENDER_BANK_ACCOUNT,
    paymentMethods: gateway ? ['wallet', 'bank_transfer'] : ['bank_transfer'],
  };
}
