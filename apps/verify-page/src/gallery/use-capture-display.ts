import { useEffect, useState } from 'preact/hooks';
import type { Original } from '../checking/original';
import type { CaptureCheck, CaptureCheckStatus } from '../checking/pack-check';

type LoadState = 'loading' | 'loaded' | 'undecodable';

export interface CaptureDisplay {
  /** The result to show beside the picture. It is never `unchanged` beside the server's preview. */
  status: CaptureCheckStatus;
  /** A `blob:` URL of the hashed bytes. */
  originalUrl: string | null;
  loadState: LoadState;
  isPreviewShown: boolean;
  setLoadState: (loadState: LoadState) => void;
}

interface DisplayedOriginal {
  original: Original;
  url: string;
  loadState: LoadState;
}

/** While `needsOriginal` is true, an original that was dropped from memory is read and hashed again. */
export function useCaptureDisplay(capture: CaptureCheck, needsOriginal: boolean): CaptureDisplay {
  const { file } = capture;
  const result = capture.status.value;
  const original = result === 'checking' ? null : file?.original.value;
  const [initialOriginal] = useState(original);
  const [displayed, setDisplayed] = useState<DisplayedOriginal | null>(null);

  useEffect(() => (needsOriginal ? file?.retainOriginal() : undefined), [file, needsOriginal]);
  // `getUrl` copies the file, so it runs in a task of its own, after the verdict has been painted.
  useEffect(() => {
    const timeout = setTimeout(() =>
      setDisplayed(original ? { original, url: original.getUrl(), loadState: 'loading' } : null),
    );
    return () => clearTimeout(timeout);
  }, [original]);

  const current = displayed?.original === original ? displayed : null;
  const loadState = current?.loadState ?? 'loading';
  const wasInMemoryOnMount = Boolean(original) && original === initialOriginal;
  const isPreviewShown =
    loadState === 'loading' && !wasInMemoryOnMount && (needsOriginal || result !== 'unchanged');
  const previewStatus = file?.hasReadFailed.value ? 'not_supplied' : 'checking';
  return {
    status: isPreviewShown && result === 'unchanged' ? previewStatus : result,
    originalUrl: current?.url ?? null,
    loadState,
    isPreviewShown,
    setLoadState: (nextState) => setDisplayed((latest) => latest && { ...latest, loadState: nextState }),
  };
}
