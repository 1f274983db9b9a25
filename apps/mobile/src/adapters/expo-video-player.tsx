import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import type { VideoPlayerProps } from '../ports/video-player';

export function ExpoVideoPlayer({ uri, accessibilityLabel, style }: VideoPlayerProps): ReactElement {
  const player = useVideoPlayer(uri);
  // The default SurfaceView is not clipped or transformed with its parents in a paging gallery.
  return (
    <VideoView
      player={player}
      surfaceType="textureView"
      accessibilityLabel={accessibilityLabel}
      style={style}
    />
  );
}
