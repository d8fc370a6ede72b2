export { IncomeFields } from './components/IncomeFields';
export { ProfileForm } from './components/ProfileForm';
export { ProfileSubmitButton } from './components/ProfileSubmitButton';
export { ProfileScreen } from './ProfileScreen';
export type { ProfileValues } from './utils/profileValues';
