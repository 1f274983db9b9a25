import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { useFonts } from 'expo-font';
import { clear } from 'idb-keyval';
import { type ReactElement, useState } from 'react';
import './simulator-page.css';
import { loadSimulatorSettings, saveSimulatorSettings, type SimulatorSettings } from './simulator-settings';

export const MIN_SIMULATOR_PAGE_WIDTH = 800;

type Switch = {
  [Name in keyof SimulatorSettings]: {
    name: Name;
    label: string;
    options: Record<string, SimulatorSettings[Name]>;
  };
}[keyof SimulatorSettings];

const SWITCHES: Switch[] = [
  { name: 'isOnline', label: 'Network', options: { Online: true, 'Airplane mode': false } },
  {
    name: 'location',
    label: 'GPS',
    options: { Good: 'fix', 'No fix': 'no_fix', Mocked: 'mocked', Off: 'disabled' },
  },
  {
    name: 'biometric',
    label: 'Fingerprint prompt',
    options: { Approve: 'approve', Cancel: 'decline', 'PIN only': 'not_enrolled' },
  },
  { name: 'integrity', label: 'Play Integrity', options: { Genuine: 'genuine', Unavailable: 'unavailable' } },
  { name: 'isDiskFull', label: 'Storage', options: { Available: false, Full: true } },
  { name: 'hasDamage', label: 'Rooms', options: { Damaged: true, Undamaged: false } },
];

export function SimulatorPage(): ReactElement {
  const [settings, setSettings] = useState(loadSimulatorSettings);
  const [startCount, setStartCount] = useState(0);
  useFonts({ IBMPlexSans_400Regular, IBMPlexMono_500Medium });

  function changeSettings(nextSettings: SimulatorSettings): void {
    saveSimulatorSettings(nextSettings);
    setSettings(nextSettings);
  }

  function restartApp(): void {
    setStartCount((count) => count + 1);
  }

  return (
    <main className="simulator">
      <iframe key={startCount} title="Phone" src={window.location.href} />
      <aside>
        <header>
          <h1>Simulated phone</h1>
          <p>
            The Android app&rsquo;s own screens, on a simulated camera and secure chip. Its packs are not
            evidence.
          </p>
        </header>
        {SWITCHES.map(({ name, label, options }) => (
          <div key={name} role="radiogroup" aria-label={label}>
            <h2>{label}</h2>
            {Object.entries(options).map(([optionLabel, value]) => (
              <label key={optionLabel}>
                <input
                  type="radio"
                  name={name}
                  checked={settings[name] === value}
                  onChange={() => changeSettings({ ...settings, [name]: value })}
                />
                {optionLabel}
              </label>
            ))}
          </div>
        ))}
        <footer>
          <button onClick={restartApp}>Restart app</button>
          <button onClick={() => void clear().then(restartApp)}>Erase phone</button>
        </footer>
      </aside>
    </main>
  );
}
