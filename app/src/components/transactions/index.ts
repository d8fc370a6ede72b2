export { TransactionFacts } from './components/TransactionFacts';
export { refreshBalances, useTransaction } from './hooks/useTransaction';
export { useTransactions } from './hooks/useTransactions';
export { TransactionDetailScreen } from './TransactionDetailScreen';
export { TransactionsScreen } from './TransactionsScreen';
