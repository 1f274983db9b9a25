import { AppState } from 'react-native';
import type { AppFocus } from '../ports/app-focus';

export function createAppStateFocus(): AppFocus {
  return {
    isFocused: () => AppState.currentState === 'active',
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
      return () => subscription.remove();
    },
  };
}
