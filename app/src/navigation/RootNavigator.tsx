import {
  DarkTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { JSX } from 'react';
import { useStore } from 'zustand';
import { DeleteAccountScreen } from '../components/account';
import {
  ApplicationDetailScreen,
  ApplicationsScreen,
} from '../components/applications';
import { ApplyScreen } from '../components/apply';
import {
  BookAppointmentScreen,
  RescheduleAppointmentScreen,
} from '../components/appointments';
import { CalculatorScreen } from '../components/calculator';
import { LoanDetailScreen } from '../components/loans';
import { PayScreen, PaymentScreen } from '../components/pay';
import { ProfileScreen } from '../components/profile';
import { NotificationSettingsScreen } from '../components/reminders';
import { SignInScreen, VerifyCodeScreen } from '../components/signIn';
import { LoanTermsScreen } from '../components/terms';
import {
  TransactionDetailScreen,
  TransactionsScreen,
} from '../components/transactions';
import { refetchStaleLists, useRuntime } from '../runtime';
import { colors } from '../theme';
import { getInitialState } from './getInitialState';
import { TabNavigator } from './TabNavigator';
import type { StackParamList } from './types';

const Stack = createNativeStackNavigator<StackParamList>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.card,
    text: colors.text,
    border: colors.line,
  },
};

export function RootNavigator(): JSX.Element {
  const { sessionStore, queryClient } = useRuntime();
  const session = useStore(sessionStore);
  const isSignedIn = session.status === 'signedIn';

  return (
    <NavigationContainer
      // A new container for each session leaves no screen of the last one mounted.
      key={String(isSignedIn)}
      theme={NAVIGATION_THEME}
      initialState={getInitialState(session)}
      documentTitle={{ enabled: false }}
      onStateChange={() => refetchStaleLists(queryClient)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isSignedIn ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="LoanDetail" component={LoanDetailScreen} />
            <Stack.Screen name="PayLoan" component={PayScreen} />
            <Stack.Screen name="Payment" component={PaymentScreen} />
            <Stack.Screen name="Transactions" component={TransactionsScreen} />
            <Stack.Screen
              name="TransactionDetail"
              component={TransactionDetailScreen}
            />
            <Stack.Screen name="Profile" component={ProfileScreen} />
            <Stack.Screen name="Apply" component={ApplyScreen} />
            <Stack.Screen name="Applications" component={ApplicationsScreen} />
            <Stack.Screen
              name="ApplicationDetail"
              component={ApplicationDetailScreen}
            />
            <Stack.Screen
              name="BookAppointment"
              component={BookAppointmentScreen}
            />
            <Stack.Screen
              name="RescheduleAppointment"
              component={RescheduleAppointmentScreen}
            />
            <Stack.Screen
              name="NotificationSettings"
              component={NotificationSettingsScreen}
            />
            <Stack.Screen
              name="DeleteAccount"
              component={DeleteAccountScreen}
            />
          </>
        ) : (
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
          </>
        )}
        <Stack.Screen name="Calculator" component={CalculatorScreen} />
        <Stack.Screen name="LoanTerms" component={LoanTermsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
