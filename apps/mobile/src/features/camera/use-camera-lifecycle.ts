import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { useServices } from '../../services-context';
import type { CameraStore } from './camera-store';

/** Keeps `store` active while both the screen and the app are focused, and returns whether they are. */
export function useCameraLifecycle(store: CameraStore): boolean {
  const { appFocus } = useServices().ports;
  const navigation = useNavigation();
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(appFocus.subscribe, appFocus.isFocused);
  const isActive = isScreenFocused && isAppFocused;

  useEffect(() => {
    if (!isActive) return;
    store.activate();
    return store.deactivate;
  }, [isActive, store]);

  useEffect(() => navigation.addListener('beforeRemove', () => void store.close()), [navigation, store]);

  return isActive;
}
