export { ApplicationDetailScreen } from './ApplicationDetailScreen';
export { ApplicationsScreen } from './ApplicationsScreen';
export { ApplicationRow } from './components/ApplicationRow';
