import type { JSX } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import type { FileCheck } from '../checking/file-check';
import { formatMegabytes } from '../ui/format-numbers';

// Sampled, because a repaint for every finished file takes CPU time from the workers.
const SAMPLE_INTERVAL_MS = 300;

interface ReadProgressProps {
  files: FileCheck[];
  totalBytes: number;
}

export function ReadProgress({ files, totalBytes }: ReadProgressProps): JSX.Element {
  const [receivedBytes, setReceivedBytes] = useState(0);
  useEffect(() => {
    const interval = setInterval(
      () => setReceivedBytes(files.reduce((sum, file) => sum + file.getReceivedBytes(), 0)),
      SAMPLE_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [files]);

  return (
    <div class="progress">
      <progress aria-label="Originals read" max={totalBytes || 1} value={receivedBytes} />
      <span class="label">
        {totalBytes > 0 ? `${formatMegabytes(receivedBytes)} of ${formatMegabytes(totalBytes)}` : 'Loading'}
      </span>
    </div>
  );
}
