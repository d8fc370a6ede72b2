export { LoanPickerSheet } from './components/LoanPickerSheet';
export { NoLoans } from './components/NoLoans';
export { LoanDetailScreen } from './LoanDetailScreen';
export { LoansScreen } from './LoansScreen';
export { describeFeeCancellation } from './utils/describeFeeCancellation';
export { LOAN_ICONS } from './utils/loanIcons';
export {
  countInstalmentsWithStatus,
  getDefaultOption,
  isLoanOpen,
  listPayableLoans,
} from './utils/selectors';
