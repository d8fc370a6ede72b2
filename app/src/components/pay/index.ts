export { PaymentScreen } from './PaymentScreen';
export { PayScreen } from './PayScreen';
export { findAttempt } from './utils/paymentAttempts';
