import { formatPlainAmount } from '@lunas/core';
import {
  EnvironmentEnum,
  IosPKMerchantCapability,
  PaymentComplete,
  PaymentMethodNameEnum,
  PaymentRequest,
  PaymentsErrorEnum,
  SupportedNetworkEnum,
  type PaymentMethodData,
  type PaymentResponse,
} from '@rnw-community/react-native-payments';
import { Platform } from 'react-native';
import type { Wallet, WalletCharge } from '../Wallet';
import type { WalletSettings } from './settings';

const CARD_SETTINGS = {
  countryCode: 'SG',
  currencyCode: 'SGD',
  supportedNetworks: [
    SupportedNetworkEnum.Visa,
    SupportedNetworkEnum.Mastercard,
  ],
};

/** The library needs a total even to check availability. No sheet shows it. */
const EMPTY_CHARGE: WalletCharge = { amount: 0, payeeName: '' };

function getApplePayMethod({
  applePayMerchantId,
}: WalletSettings): PaymentMethodData | null {
  if (applePayMerchantId === null) {
    return null;
  }
  return {
    supportedMethods: PaymentMethodNameEnum.ApplePay,
    data: {
      ...CARD_SETTINGS,
      merchantIdentifier: applePayMerchantId,
      // Card schemes restrict the repayment of debt by credit card.
      merchantCapabilities: [
        IosPKMerchantCapability.PKMerchantCapability3DS,
        IosPKMerchantCapability.PKMerchantCapabilityDebit,
      ],
    },
  };
}

function getGooglePayMethod({
  googlePay,
}: WalletSettings): PaymentMethodData | null {
  if (googlePay === null) {
    return null;
  }
  const { gateway, gatewayMerchantId, isTestEnvironment } = googlePay;
  return {
    supportedMethods: PaymentMethodNameEnum.AndroidPay,
    data: {
      ...CARD_SETTINGS,
      environment: isTestEnvironment
        ? EnvironmentEnum.TEST
        : EnvironmentEnum.PRODUCTION,
      gatewayConfig: { gateway, gatewayMerchantId },
    },
  };
}

function createRequest(
  method: PaymentMethodData,
  { amount, payeeName }: WalletCharge
): PaymentRequest {
  return new PaymentRequest([method], {
    total: {
      label: payeeName,
      amount: {
        currency: CARD_SETTINGS.currencyCode,
        value: formatPlainAmount(amount),
      },
    },
  });
}

/** Resolves to null when the borrower closes the sheet. */
async function showSheet(
  request: PaymentRequest
): Promise<PaymentResponse | null> {
  try {
    return await request.show();
  } catch (error) {
    if (error instanceof Error && error.name === PaymentsErrorEnum.AbortError) {
      return null;
    }
    throw error;
  }
}

export function createWallet(settings: WalletSettings): Wallet {
  const isApplePay = Platform.OS === 'ios';
  const method = isApplePay
    ? getApplePayMethod(settings)
    : getGooglePayMethod(settings);

  return {
    provider: isApplePay ? 'apple_pay' : 'google_pay',

    async isAvailable() {
      if (method === null) {
        return false;
      }
      // The check rejects on a phone without Google Play services.
      return createRequest(method, EMPTY_CHARGE)
        .hasEnrolledInstrument()
        .catch(() => false);
    },

    async requestToken(charge) {
      if (method === null) {
        throw new Error(
          `No wallet merchant id is set for platform=${Platform.OS}`
        );
      }
      const response = await showSheet(createRequest(method, charge));
      if (response === null) {
        return null;
      }
      // Closes the sheet. The server charges the token afterwards, and the
      // payment screen shows the outcome.
      await response.complete(PaymentComplete.SUCCESS);

      const { applePayToken, androidPayToken } = response.details;
      return isApplePay
        ? JSON.stringify(applePayToken)
        : androidPayToken.rawToken;
    },
  };
}
