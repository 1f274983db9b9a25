import { impactAsync, notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { HapticEffect, Haptics } from '../ports/haptics';

const PLAYER_BY_EFFECT: Record<HapticEffect, () => Promise<void>> = {
  shutter: impactAsync,
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function createExpoHaptics(): Haptics {
  return { play: (effect) => void PLAYER_BY_EFFECT[effect]() };
}
