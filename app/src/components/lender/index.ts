export { CallLenderButton } from './components/CallLenderButton';
export { LenderCard } from './components/LenderCard';
