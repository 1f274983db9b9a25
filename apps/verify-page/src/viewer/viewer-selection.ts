import { signal } from '@preact/signals';
import type { CaptureCheck } from '../checking/pack-check';

export interface ViewerSelection {
  sequence: CaptureCheck[];
  index: number;
}

/** Null while the viewer is closed. */
export const viewerSelection = signal<ViewerSelection | null>(null);

export function openViewer(sequence: CaptureCheck[], capture: CaptureCheck): void {
  viewerSelection.value = { sequence, index: sequence.indexOf(capture) };
}

/** Wraps around at both ends. */
export function moveSelection(offset: number): void {
  if (!viewerSelection.value) return;
  const { sequence, index } = viewerSelection.value;
  viewerSelection.value = { sequence, index: (index + offset + sequence.length) % sequence.length };
}

export function clearSelection(): void {
  viewerSelection.value = null;
}
