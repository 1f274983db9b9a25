import { openBrowserAsync } from 'expo-web-browser';
import type { Browser } from '../ports/browser';

export function createCustomTabBrowser(): Browser {
  return {
    async open(url) {
      await openBrowserAsync(url, { showTitle: true });
    },
  };
}
