import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../services/device';

export function createNetworkMonitor(): NetworkMonitor {
  // The reachability check would poll a Google host; Firestore's own state replaces it.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while unknown, which must not refuse a request.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
