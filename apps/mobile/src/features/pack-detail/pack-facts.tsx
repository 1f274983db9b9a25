import type { PackDetail } from '@photo-proof/api';
import type { ReactNode } from 'react';
import { formatDate, formatExactTime } from '../../ui/format-dates';
import { formatCaptureCounts } from '../../ui/format-quantities';
import { TitleBlock, TitleBlockCell } from '../../ui/title-block';

/** The header may truncate a longer title. */
const MAX_HEADER_TITLE_LENGTH = 40;

export function PackFacts({ detail }: { detail: PackDetail }): ReactNode {
  const capturedAt = detail.captures[0]?.record.captured_at;
  return (
    <TitleBlock>
      {capturedAt !== undefined && (
        <TitleBlockCell
          label="Captured"
          value={formatDate(capturedAt)}
          detail={formatExactTime(capturedAt)}
        />
      )}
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
