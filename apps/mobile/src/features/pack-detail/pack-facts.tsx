import type { PackDetail } from '@photo-proof/api';
import { describeCaptureTime } from '@photo-proof/protocol/presentation';
import type { CaptureRecord } from '@photo-proof/protocol/signing';
import type { ReactNode } from 'react';
import { formatDate, formatExactTime } from '../../ui/format-dates';
import { formatCaptureCounts } from '../../ui/format-quantities';
import { TitleBlock, TitleBlockCell } from '../../ui/title-block';

/** The header may truncate a longer title. */
const MAX_HEADER_TITLE_LENGTH = 40;

export function PackFacts({ detail }: { detail: PackDetail }): ReactNode {
  const [firstCapture] = detail.captures;
  return (
    <TitleBlock>
      {firstCapture && <CaptureTimeCell record={firstCapture.record} sealedAt={detail.sealed_at} />}
      <TitleBlockCell
        label="Sealed"
        value={formatDate(detail.sealed_at)}
        detail={formatExactTime(detail.sealed_at)}
      />
      <TitleBlockCell label="Contents" value={formatCaptureCounts(detail.photo_count, detail.video_count)} />
      <TitleBlockCell label="Expires" value={formatDate(detail.available_until)} />
      {detail.title !== null && detail.title.length > MAX_HEADER_TITLE_LENGTH && (
        <TitleBlockCell isFullWidth label="Title" value={detail.title} />
      )}
      {detail.note !== null && <TitleBlockCell isFullWidth label="Note" value={detail.note} />}
    </TitleBlock>
  );
}

function CaptureTimeCell({ record, sealedAt }: { record: CaptureRecord; sealedAt: string }): ReactNode {
  const { text, note } = describeCaptureTime(record, sealedAt);
  if (note !== null) return <TitleBlockCell isFullWidth label="Captured" value={text} detail={note} />;
  // The server confirms `captured_at`, so it has the format of the Sealed cell beside it.
  return (
    <TitleBlockCell
      label="Captured"
      value={formatDate(record.captured_at)}
      detail={formatExactTime(record.captured_at)}
    />
  );
}
