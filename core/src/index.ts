// Units and text
export * from './units/dates';
export { sumAmounts, type BasisPoints, type Cents } from './units/money';
export * from './text/format';
export * from './text/parse';

// Terms and schedules
export * from './terms/legalCeilings';
export * from './terms/limits';
export * from './terms/rateCap';
export * from './terms/types';
export * from './schedule/estimate';
export type { ExtraPrincipal } from './schedule/interest';
export { countInstalments, isShorterThanMonth } from './schedule/repaymentPlan';
export type { ScheduleRow } from './schedule/rows';

// A loan on a given day
export { getLastFeeFreeDate } from './loan/fees';
export * from './loan/history';
export type { Instalment, InstalmentStatus } from './loan/instalments';
export type { Breakdown, Fee } from './loan/ledger';
export {
  LOAN_STATUSES,
  computeLoanState,
  type LoanState,
  type LoanStatus,
} from './loan/loanState';
export * from './loan/progress';
export type { Quote } from './loan/quote';

// Payments
export * from './payments/deadlines';
export * from './payments/options';
export * from './payments/outcome';
export * from './payments/payNow';

// Profiles, applications and appointments
export * from './profile/identity';
export * from './profile/phone';
export * from './profile/validation';
export * from './applications/documents';
export * from './applications/status';
export * from './appointments/rules';

// The wire contract
export * from './contract/applications';
export * from './contract/appointments';
export * from './contract/auth';
export * from './contract/backOfficeRoutes';
export * from './contract/borrowerRoutes';
export * from './contract/deletion';
export * from './contract/errors';
export * from './contract/lender';
export * from './contract/loanResponse';
export * from './contract/loans';
export * from './contract/primitives';
export * from './contract/profile';
export * from './contract/publicRoutes';
export * from './contract/route';
export * from './contract/termsRules';
export * from './contract/transactions';
