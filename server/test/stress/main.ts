import { buildServer } from '@lunas/dev/backend';
import { randomInt } from 'node:crypto';
import { runPaymentStress } from './paymentStress';

const seed = Number(process.argv[2] ?? randomInt(2 ** 31));
console.log(`Making 1,000 payments on two servers under faults, seed=${seed}`);
await buildServer();
console.log('Passed:', await runPaymentStress({ paymentCount: 1000, seed }));
