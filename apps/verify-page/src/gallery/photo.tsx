import type { JSX } from 'preact';
import { useState } from 'preact/hooks';
import type { CaptureCheck } from '../checking/pack-check';
import { getPreviewUrl, type PreviewSize } from '../sources/link-urls';
import { Placeholder } from './placeholder';
import type { CaptureDisplay } from './use-capture-display';

// Above the largest phone sensors. A small JPEG can claim four gigapixels.
const MAX_PIXEL_COUNT = 210_000_000;

interface PhotoProps {
  capture: CaptureCheck;
  display: CaptureDisplay;
  previewSize: PreviewSize;
  isOnScreen: boolean;
}

export function Photo({ capture, display, previewSize, isOnScreen }: PhotoProps): JSX.Element {
  const [hasPreviewFailed, setHasPreviewFailed] = useState(false);
  const { link, record, label } = capture;
  const { originalUrl, loadState, setLoadState } = display;
  if (!capture.file) return <Placeholder text="Not in this download" />;
  if (loadState === 'undecodable') return <Placeholder text="Cannot be displayed" />;

  // `load` needs only the header. The pixels are decoded once the image is no longer hidden.
  function handleLoad({ naturalWidth, naturalHeight }: HTMLImageElement): void {
    setLoadState(naturalWidth * naturalHeight <= MAX_PIXEL_COUNT ? 'loaded' : 'undecodable');
  }

  // A lazy image that only print displays costs no request until the page is printed.
  // One on screen must be eager, or Chromium discards the document's preload of it.
  const isPreviewOnScreen = isOnScreen && display.isPreviewShown;
  const hasPreview = link && (isPreviewOnScreen || !originalUrl);
  return (
    <>
      {hasPreview && hasPreviewFailed && <Placeholder text="No preview" />}
      {hasPreview && !hasPreviewFailed && (
        <span class={isPreviewOnScreen ? 'preview' : 'preview print-only'}>
          <img
            loading={isPreviewOnScreen ? 'eager' : 'lazy'}
            src={getPreviewUrl(link, record, previewSize)}
            alt={`Unchecked preview of ${label}`}
            onError={() => setHasPreviewFailed(true)}
          />
          <span class="badge" aria-hidden="true">
            Preview
          </span>
        </span>
      )}
      {originalUrl && (
        <img
          key={originalUrl}
          class={`original ${loadState}`}
          loading="lazy"
          decoding="sync"
          src={originalUrl}
          alt={label}
          onLoad={(event) => handleLoad(event.currentTarget)}
          onError={() => setLoadState('undecodable')}
        />
      )}
    </>
  );
}
