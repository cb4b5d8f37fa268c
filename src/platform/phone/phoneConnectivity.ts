import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../connectivity';

export function createPhoneConnectivity(): Connectivity {
  // By default NetInfo polls a Google URL on iOS to compute `isInternetReachable`.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while the state is unknown, which must not block requests.
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
