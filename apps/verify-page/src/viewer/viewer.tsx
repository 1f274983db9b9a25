import { ChevronLeft, ChevronRight, X } from 'lucide-preact';
import type { JSX } from 'preact';
import { useLayoutEffect, useRef } from 'preact/hooks';
import type { CaptureCheck } from '../checking/pack-check';
import { CaptureFacts } from '../gallery/capture-facts';
import { Photo } from '../gallery/photo';
import { useCaptureDisplay } from '../gallery/use-capture-display';
import { IconButton } from './icon-button';
import { VideoPlayer } from './video-player';
import { clearSelection, moveSelection, viewerSelection, type ViewerSelection } from './viewer-selection';
import { ZoomArea } from './zoom-area';

export function Viewer(): JSX.Element | null {
  return viewerSelection.value && <ViewerDialog {...viewerSelection.value} />;
}

function handleKeyDown(event: KeyboardEvent): void {
  // The arrow keys pan a zoomed photo, and seek in a focused video.
  if (event.defaultPrevented || event.target instanceof HTMLVideoElement) return;
  if (event.key === 'ArrowLeft') moveSelection(-1);
  if (event.key === 'ArrowRight') moveSelection(1);
}

function ViewerDialog({ sequence, index }: ViewerSelection): JSX.Element {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const capture = sequence[index];

  useLayoutEffect(() => {
    dialogRef.current?.showModal();
    addEventListener('keydown', handleKeyDown);
    return () => removeEventListener('keydown', handleKeyDown);
  }, []);

  return (
    <dialog class="viewer" aria-label="Viewer" ref={dialogRef} onClose={clearSelection}>
      <div class="viewer-bar">
        <IconButton Icon={X} label="Close" onClick={() => dialogRef.current?.close()} />
        <strong dir="auto">{capture?.packTitle}</strong>
        {sequence.length > 1 && (
          <>
            <IconButton Icon={ChevronLeft} label="Previous" onClick={() => moveSelection(-1)} />
            <span class="label" role="status">
              {index + 1} of {sequence.length}
            </span>
            <IconButton Icon={ChevronRight} label="Next" onClick={() => moveSelection(1)} />
          </>
        )}
      </div>
      {capture && <ViewedCapture key={index} capture={capture} />}
    </dialog>
  );
}

function ViewedCapture({ capture }: { capture: CaptureCheck }): JSX.Element {
  const display = useCaptureDisplay(capture, true);
  return (
    <>
      <div class="stage">
        {capture.record.kind === 'photo' ? (
          <ZoomArea onSwipe={moveSelection}>
            <Photo capture={capture} display={display} previewSize="previews" isOnScreen />
          </ZoomArea>
        ) : (
          <VideoPlayer capture={capture} display={display} />
        )}
      </div>
      <CaptureFacts capture={capture} status={display.status} />
    </>
  );
}
