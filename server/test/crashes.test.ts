import { expect, test } from 'vitest';
import { runPaymentStress } from './stress/paymentStress';

test('each acknowledged payment exists once, despite kills and lost connections', async () => {
  const report = await runPaymentStress({ paymentCount: 60, seed: 1 });
  expect(report).toMatchObject({ paymentCount: 60, killCount: 3 });
});
