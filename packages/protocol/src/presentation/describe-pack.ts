import { captureKindSchema } from '../schemas/capture-record';
import type { Pack } from '../schemas/pack';
import type { VerificationReport } from '../verification/report';
import { formatCount, formatList } from './format-list';
import { isLayerPassing } from './verified-pack';

/** On one line, so that a title cannot pose as a line of the text around it. */
export function getPackTitle({ title }: { title: string | null }): string {
  return title?.replace(/\s+/g, ' ').trim() || 'Untitled pack';
}

/** "9 photos and 1 video". Redacted captures are not counted. */
export function describeCaptureCounts(captures: Pack['captures']): string {
  const counts = captureKindSchema.options.flatMap((kind) => {
    const count = captures.filter((record) => record?.kind === kind).length;
    return count > 0 ? [formatCount(count, kind)] : [];
  });
  return formatList(counts);
}

/** The notice to show beside a pack's title, times and positions. Null if a valid seal covers them all. */
export function describeUnsealedDetails(report: VerificationReport): string | null {
  const hasChangedRecord = report.captures.some(({ status }) => status === 'record_changed');
  if (isLayerPassing(report, 'server') && !hasChangedRecord) return null;
  return 'These details are what the pack says of itself. No valid seal covers them all.';
}
