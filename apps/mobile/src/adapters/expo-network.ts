import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import type { Network } from '../ports/network';

/** Online means connected: Android's own reachability probe fails on networks that do reach the server. */
export function createExpoNetwork(): Network {
  return {
    isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
    subscribe(listener) {
      let previousState = '';
      const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
        // The event also fires on each change of signal strength.
        const state = JSON.stringify([type, isConnected, isInternetReachable]);
        if (state === previousState) return;
        previousState = state;
        listener(isConnected !== false);
      });
      return () => subscription.remove();
    },
  };
}
