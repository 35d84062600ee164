import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../DeviceServices';

// NetInfo's reachability check calls a third party. The app probes its own API instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  // `isConnected` is null until the system knows, which must not show the Offline banner.
  subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
