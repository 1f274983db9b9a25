import type { ComponentChildren, JSX } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import { listDroppedFiles, type LocalFile } from '../sources/local-files';

interface DropZoneProps {
  onFiles: (files: LocalFile[]) => void;
  children: ComponentChildren;
}

function preventDefault(event: Event): void {
  event.preventDefault();
}

export function DropZone({ onFiles, children }: DropZoneProps): JSX.Element {
  const [isActive, setIsActive] = useState(false);

  // This permits a drop, and keeps the browser from opening a file that lands beside the zone.
  useEffect(() => {
    addEventListener('dragover', preventDefault);
    addEventListener('drop', preventDefault);
  }, []);

  async function handleDrop({ dataTransfer }: DragEvent): Promise<void> {
    setIsActive(false);
    if (dataTransfer?.files.length) onFiles(await listDroppedFiles(dataTransfer));
  }

  return (
    <div
      class={isActive ? 'drop-zone active' : 'drop-zone'}
      onDragOver={() => setIsActive(true)}
      onDragLeave={() => setIsActive(false)}
      onDrop={(event) => void handleDrop(event)}
    >
      {children}
    </div>
  );
}
