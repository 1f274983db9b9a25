import { setStringAsync } from 'expo-clipboard';
import type { Clipboard } from '../ports/clipboard';

export function createExpoClipboard(): Clipboard {
  return {
    async setText(text) {
      await setStringAsync(text);
    },
  };
}
