import type { LoanType } from '@lunas/core';
import type { LucideIcon } from 'lucide-react-native';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Globe from 'lucide-react-native/icons/globe';
import User from 'lucide-react-native/icons/user';

export const LOAN_ICONS: Record<LoanType, LucideIcon> = {
  personal: User,
  business: BriefcaseBusiness,
  foreigner: Globe,
  payday: CalendarClock,
};
