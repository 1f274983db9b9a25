import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../services-context';

/** Calls `refresh`, which must be stable, when the screen or the app gains focus or the network returns. */
export function useFocusRefresh(refresh: () => void): void {
  const { appFocus, network } = useServices().ports;
  useFocusEffect(
    useCallback(() => {
      refresh();
      const unsubscribeFromFocus = appFocus.subscribe((isFocused) => isFocused && refresh());
      const unsubscribeFromNetwork = network.subscribe((isOnline) => isOnline && refresh());
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromNetwork();
      };
    }, [appFocus, network, refresh]),
  );
}
