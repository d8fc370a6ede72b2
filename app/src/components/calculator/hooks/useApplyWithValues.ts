import { useNavigation } from '@react-navigation/native';
import type { StackNavigation } from '../../../navigation/types';
import { useRuntime } from '../../../runtime';
import type { LoanRequestValues } from '../../../stores/draftStore';

/** Opens the application with the given values, by way of sign-in if needed. */
export function useApplyWithValues(): (values: LoanRequestValues) => void {
  const navigation = useNavigation<StackNavigation>();
  const { sessionStore } = useRuntime();

  return ({ loanType, amount, tenure, tenureUnit }) => {
    const prefill = { loanType, amount, tenure, tenureUnit };
    if (sessionStore.getState().status === 'signedIn') {
      navigation.navigate('Apply', { prefill });
    } else {
      sessionStore.setState({ pendingPrefill: prefill });
      navigation.popTo('SignIn');
    }
  };
}
