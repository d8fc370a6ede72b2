import { NativeModules, Platform } from 'react-native';
import Config from 'react-native-config';
import { readWalletSettings } from '../../src/services/native/settings';
import { createWallet } from '../../src/services/native/wallet';

const { Payments } = NativeModules;
const CHARGE = { amount: 129_705, payeeName: 'Lender Pte Ltd' };

const APPLE_PAY_TOKEN = {
  transactionIdentifier: 'A1',
  paymentMethod: { network: 'Visa', type: 'PKPaymentMethodTypeDebit' },
  paymentData: { version: 'EC_v1', data: 'ciphertext', signature: 'signature' },
};
const GOOGLE_PAY_TOKEN = {
  protocolVersion: 'ECv2',
  signature: 'signature',
  signedMessage: '{"encryptedMessage":"ciphertext"}',
};

function approveApplePay(token) {
  const paymentData = JSON.stringify(token.paymentData);
  Payments.show.mockResolvedValue(
    JSON.stringify({ token: { ...token, paymentData } })
  );
}

function approveGooglePay(token) {
  const tokenizationData = {
    token: typeof token === 'string' ? token : JSON.stringify(token),
  };
  Payments.show.mockResolvedValue(
    JSON.stringify({ paymentMethodData: { info: {}, tokenizationData } })
  );
}

function rejectSheet(code) {
  Payments.show.mockRejectedValue(Object.assign(new Error(code), { code }));
}

const sheet = Platform.select({
  ios: {
    approve: approveApplePay,
    token: APPLE_PAY_TOKEN,
    cancellationCode: 'payment_error',
    merchantSetting: 'APPLE_PAY_MERCHANT_ID',
  },
  android: {
    approve: approveGooglePay,
    token: GOOGLE_PAY_TOKEN,
    cancellationCode: 'E_CANCELLED_BY_USER',
    merchantSetting: 'GOOGLE_PAY_GATEWAY_MERCHANT_ID',
  },
});

function loadWallet() {
  return createWallet(readWalletSettings());
}

async function captureSheetRequest() {
  sheet.approve(sheet.token);
  await loadWallet().requestToken(CHARGE);
  const [, methodJson, details] = Payments.show.mock.lastCall;
  return { method: JSON.parse(methodJson), details };
}

describe('availability', () => {
  test.each([true, false])(
    'follows hasEnrolledInstrument=%s',
    async (hasCard) => {
      Payments.hasEnrolledInstrument.mockResolvedValue(hasCard);
      expect(await loadWallet().isAvailable()).toBe(hasCard);
    }
  );

  test('is false when the check rejects', async () => {
    Payments.hasEnrolledInstrument.mockRejectedValue(
      new Error('AndroidPay is not supported')
    );
    expect(await loadWallet().isAvailable()).toBe(false);
  });

  test('is false without a merchant id', async () => {
    Config[sheet.merchantSetting] = '';
    expect(await loadWallet().isAvailable()).toBe(false);
  });
});

describe('the sheet', () => {
  test('shows the payee and the exact amount', async () => {
    const { details } = await captureSheetRequest();
    expect(details.total).toEqual({
      label: 'Lender Pte Ltd',
      amount: { currency: 'SGD', value: '1297.05' },
    });
  });

  test('yields the token when approved', async () => {
    sheet.approve(sheet.token);
    expect(JSON.parse(await loadWallet().requestToken(CHARGE))).toEqual(
      sheet.token
    );
  });

  test('is dismissed after approval', async () => {
    await captureSheetRequest();
    expect(Payments.complete).toHaveBeenCalledWith('success');
  });

  test('yields null when closed', async () => {
    rejectSheet(sheet.cancellationCode);
    expect(await loadWallet().requestToken(CHARGE)).toBeNull();
  });

  test('rejects on any other error', async () => {
    rejectSheet('E_FAILED_PROCESSING');
    await expect(loadWallet().requestToken(CHARGE)).rejects.toThrow(
      'E_FAILED_PROCESSING'
    );
  });
});

if (Platform.OS === 'ios') {
  test('Apple Pay asks for debit cards only', async () => {
    const { method } = await captureSheetRequest();
    expect(method.merchantCapabilities).toEqual([
      'PKMerchantCapability3DS',
      'PKMerchantCapabilityDebit',
    ]);
  });
} else {
  test('Google Pay encrypts the token for the configured gateway', async () => {
    const { method } = await captureSheetRequest();
    expect(
      method.allowedPaymentMethods[0].tokenizationSpecification.parameters
    ).toEqual({ gateway: 'acquirer', gatewayMerchantId: 'lender-1' });
  });

  test.each(['PRODUCTION', 'TEST'])(
    'Google Pay uses the %s environment when it is set',
    async (environment) => {
      Config.GOOGLE_PAY_ENVIRONMENT = environment;
      const { details } = await captureSheetRequest();
      expect(details.environment).toBe(environment);
    }
  );

  test.each(['{"id":"tok_1"}', 'opaque-token', 'examplePaymentMethodToken'])(
    'Google Pay yields the gateway-specific token %s unchanged',
    async (token) => {
      approveGooglePay(token);
      expect(await loadWallet().requestToken(CHARGE)).toBe(token);
    }
  );
}
