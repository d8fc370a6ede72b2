import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../Services';

export function createNetwork(): Network {
  // The default probe polls a Google server. A failed API call already shows
  // that the lender's server is unreachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribeToConnection(listener) {
      // `isConnected` is null while the state is unknown.
      return NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false)
      );
    },
  };
}
