export { LoanTermsScreen } from './LoanTermsScreen';
