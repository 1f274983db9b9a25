import type { Ports } from '@photo-proof/mobile/src/ports/ports';
import { View } from 'react-native';
import { createFakePorts } from '../fakes/fake-ports';
import { createBrowserShareSheet } from './browser-share-sheet';
import { openPersistentPhone } from './persistent-phone';
import { createSceneSensor } from './scene-sensor';
import { loadSimulatorSettings } from './simulator-settings';

/** The fakes of the tests, connected to the browser's storage, tabs, clipboard and video element. */
export async function createPreviewPorts(apiUrl: string): Promise<Ports> {
  const phone = await openPersistentPhone(createSceneSensor());
  // For the browser's console, for example `phone.enrollBiometric()`.
  Object.assign(window, { phone });

  phone.set({
    ...loadSimulatorSettings(),
    isFocused: true,
    googleIdToken: 'fake-google:photo.proof.demo@gmail.com',
  });
  window.addEventListener('storage', () => phone.set(loadSimulatorSettings()));
  document.addEventListener('visibilitychange', () => phone.set({ isFocused: !document.hidden }));
  // The fakes have no timers: this delivers location fixes and ends a recording at its limit.
  setInterval(() => phone.advanceTime(0), 1000);

  return {
    ...createFakePorts(phone, { apiUrl }),
    browser: { open: async (url) => void window.open(url, '_blank', 'noopener') },
    clipboard: { setText: (text) => navigator.clipboard.writeText(text) },
    crashReporter: { recordError: (code, error) => console.warn(code, error) },
    shareSheet: createBrowserShareSheet(phone),
    VideoPlayer: ({ uri, accessibilityLabel, style }) => (
      <View style={style}>
        <video src={uri} aria-label={accessibilityLabel} controls style={{ width: '100%', height: '100%' }} />
      </View>
    ),
  };
}
