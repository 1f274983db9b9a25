import type { Conditions } from '../fakes/conditions';

/** The simulator panel's switches. They reach the phone's iframe through `localStorage` and its event. */
export interface SimulatorSettings extends Pick<
  Conditions,
  'isOnline' | 'isDiskFull' | 'location' | 'biometric' | 'integrity'
> {
  hasDamage: boolean;
}

const STORAGE_KEY = 'simulator-settings';

const DEFAULT_SETTINGS: SimulatorSettings = {
  isOnline: true,
  isDiskFull: false,
  location: 'fix',
  biometric: 'approve',
  integrity: 'genuine',
  hasDamage: true,
};

export function loadSimulatorSettings(): SimulatorSettings {
  return { ...DEFAULT_SETTINGS, ...(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') as object) };
}

export function saveSimulatorSettings(settings: SimulatorSettings): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
}
