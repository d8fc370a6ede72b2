export { LoanPickerSheet } from './components/LoanPickerSheet';
export { NoLoans } from './components/NoLoans';
export { LoanDetailScreen } from './LoanDetailScreen';
export { LoansScreen } from './LoansScreen';
export { describeFeeCancellation } from './utils/describeFeeCancellation';
export { describeSettlementSaving } from './utils/describeSettlementSaving';
export { LOAN_ICONS } from './utils/loanIcons';
export {
  countInstalmentsWithStatus,
  isLoanOpen,
  listFixedOptions,
  listPayableLoans,
} from './utils/selectors';
