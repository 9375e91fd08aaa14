import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

// Not `isInternetReachable`: the server may stand in the shop, on a network with no way out.
const connected = (state: NetworkState) => state.isConnected !== false;

/** Reports whether the device has a network, now and on each change. The server may still be out of reach. */
export function watchNetwork(listener: (online: boolean) => void): () => void {
  let awaitingFirst = true;
  const subscription = addNetworkStateListener((state) => {
    awaitingFirst = false;
    listener(connected(state));
  });
  getNetworkStateAsync().then(
    (state) => awaitingFirst && listener(connected(state)),
    () => awaitingFirst && listener(true),
  );
  return () => {
    awaitingFirst = false;
    subscription.remove();
  };
}

/** Reports each time the app, or its browser tab, comes back to the front. */
export function watchForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
