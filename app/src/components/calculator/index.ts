export { CalculatorScreen } from './CalculatorScreen';
export { LoanRequestFields } from './components/LoanRequestFields';
export {
  parseLoanRequest,
  validateLoanRequest,
  type LoanRequest,
} from './utils/loanRequest';
