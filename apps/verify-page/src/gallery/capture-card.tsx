import { Play } from 'lucide-preact';
import type { JSX } from 'preact';
import { useRef } from 'preact/hooks';
import type { CaptureCheck } from '../checking/pack-check';
import type { PreviewSize } from '../sources/link-urls';
import { formatVideoDuration } from '../ui/format-numbers';
import { openViewer } from '../viewer/viewer-selection';
import { CaptureFacts } from './capture-facts';
import { Photo } from './photo';
import { useCaptureDisplay } from './use-capture-display';
import { useIsOnScreen } from './use-is-on-screen';

interface CaptureCardProps {
  capture: CaptureCheck;
  /** The captures that the viewer steps through. */
  sequence: CaptureCheck[];
  previewSize: PreviewSize;
}

export function CaptureCard({ capture, sequence, previewSize }: CaptureCardProps): JSX.Element {
  const frameRef = useRef<HTMLDivElement>(null);
  const isOnScreen = useIsOnScreen(frameRef);
  const { kind, duration_ms } = capture.record;
  // Scrolling past a video is no reason to download it again.
  const display = useCaptureDisplay(capture, isOnScreen === true && kind === 'photo');
  return (
    <figure class={`card ${display.status}`}>
      <div class={`frame ${kind}`} ref={frameRef}>
        {kind === 'photo' ? (
          isOnScreen !== null && (
            <Photo capture={capture} display={display} previewSize={previewSize} isOnScreen={isOnScreen} />
          )
        ) : (
          <>
            {/* Safari draws a first frame only when the URL has a start time. */}
            {isOnScreen && display.originalUrl && (
              <video
                src={`${display.originalUrl}#t=0.001`}
                preload="metadata"
                muted
                playsInline
                aria-hidden="true"
              />
            )}
            <span class="play">
              <Play size={16} fill="currentColor" />
              {duration_ms !== null && formatVideoDuration(duration_ms)}
            </span>
          </>
        )}
        <button
          type="button"
          aria-label={`Open ${capture.label}`}
          onClick={() => openViewer(sequence, capture)}
        />
      </div>
      <figcaption>
        <CaptureFacts capture={capture} status={display.status} />
      </figcaption>
    </figure>
  );
}
