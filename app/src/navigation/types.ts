import type { AppointmentPurpose, PaymentOption } from '@lunas/core';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { LoanRequestValues } from '../stores/draftStore';

export type TabParamList = {
  Home: undefined;
  Loans: undefined;
  Pay: undefined;
  Appointments: undefined;
  More: undefined;
};

export type StackParamList = {
  SignIn: undefined;
  VerifyCode: { email: string };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Calculator: undefined;
  LoanTerms: undefined;
  LoanDetail: { loanId: string };
  PayLoan: { loanId: string; option?: PaymentOption };
  Payment: { transactionId: string };
  Transactions: { loanId?: string } | undefined;
  TransactionDetail: { transactionId: string };
  Profile: { reason: 'firstSignIn' | 'apply' } | undefined;
  Apply: { prefill?: LoanRequestValues } | undefined;
  Applications: undefined;
  ApplicationDetail: { applicationId: string };
  BookAppointment: { purpose: AppointmentPurpose } | undefined;
  RescheduleAppointment: { appointmentId: string };
  NotificationSettings: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

export type StackNavigation = NativeStackNavigationProp<StackParamList>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
