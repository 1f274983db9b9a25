export type HapticEffect = 'shutter' | 'selection' | 'success' | 'error';

export interface Haptics {
  play(effect: HapticEffect): void;
}
