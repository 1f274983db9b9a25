import type { StyleProp, ViewStyle } from 'react-native';

/** A paused video with the system's playback controls. Unmounting stops it. */
export interface VideoPlayerProps {
  uri: string;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}
