import type { JSX } from 'preact';
import { useRef } from 'preact/hooks';
import type { CaptureCheck } from '../checking/pack-check';
import { Placeholder } from '../gallery/placeholder';
import type { CaptureDisplay } from '../gallery/use-capture-display';
import { getMediaUrl } from '../sources/link-urls';

interface VideoPlayerProps {
  capture: CaptureCheck;
  display: CaptureDisplay;
}

/** Streams from the server until the hashed bytes are in memory, then continues from those. */
export function VideoPlayer({
  capture: { link, record, label },
  display,
}: VideoPlayerProps): JSX.Element | null {
  const playbackRef = useRef({ currentTime: 0, paused: true });
  const url = display.originalUrl ?? (link && display.isPreviewShown ? getMediaUrl(link, record) : null);
  if (display.loadState === 'undecodable') {
    return <Placeholder text="This browser cannot play this video. Open the original in a video player." />;
  }
  if (!url) return null;

  function savePlayback({ currentTime, paused }: HTMLVideoElement): void {
    playbackRef.current = { currentTime, paused };
  }

  function handleMetadata(video: HTMLVideoElement): void {
    // For a codec that it lacks, Chromium reports no error and a width of 0.
    if (display.originalUrl) display.setLoadState(video.videoWidth > 0 ? 'loaded' : 'undecodable');
    const { currentTime, paused } = playbackRef.current;
    if (currentTime > 0) video.currentTime = currentTime;
    if (!paused) video.play().catch(console.warn);
  }

  return (
    <video
      key={url}
      src={url}
      aria-label={label}
      controls
      playsInline
      preload="metadata"
      onTimeUpdate={(event) => savePlayback(event.currentTarget)}
      onLoadedMetadata={(event) => handleMetadata(event.currentTarget)}
      onError={() => display.originalUrl && display.setLoadState('undecodable')}
    />
  );
}
