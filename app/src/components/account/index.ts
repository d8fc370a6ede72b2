export { SignOutRow } from './components/SignOutRow';
export { DeleteAccountScreen } from './DeleteAccountScreen';
