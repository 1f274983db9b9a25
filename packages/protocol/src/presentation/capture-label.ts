import type { CaptureKind } from '../schemas/capture-record';

const KIND_TITLES: Record<CaptureKind, string> = { photo: 'Photo', video: 'Video' };

/** `ordinal` is the position in `pack.captures`, from 1. `kind` is null for a redacted capture. */
export function getCaptureLabel(kind: CaptureKind | null, ordinal: number): string {
  return `${kind ? KIND_TITLES[kind] : 'Capture'} ${ordinal}`;
}

export function describeShownCount(shownCount: number, totalCount: number): string {
  return `${shownCount} of ${totalCount} captures ${shownCount === 1 ? 'is' : 'are'} shown.`;
}
