import { describeCaptureTime, describeLocation } from '@photo-proof/protocol/presentation';
import type { JSX } from 'preact';
import type { CaptureCheck, CaptureCheckStatus } from '../checking/pack-check';
import { getMediaUrl } from '../sources/link-urls';
import { Status } from '../ui/status';

interface CaptureFactsProps {
  capture: CaptureCheck;
  status: CaptureCheckStatus;
}

export function CaptureFacts({ capture, status }: CaptureFactsProps): JSX.Element {
  const { record, label, link, file } = capture;
  const time = describeCaptureTime(record, capture.sealedAt);
  return (
    <div class="capture-facts">
      <p class="status-line">
        <span class="label">{label}</span>
        <Status name={status} />
      </p>
      {record.caption && (
        <p class="user-text" dir="auto">
          {record.caption}
        </p>
      )}
      <FactLine text={time.text} />
      {time.note && <p class="time-note">{time.note}</p>}
      <FactLine text={describeLocation(record)} />
      <p class="capture-actions screen-only">
        {link && (
          <a href={`${getMediaUrl(link, record)}?download=1`} download>
            Download original<span class="visually-hidden"> of {label}</span>
          </a>
        )}
        {status === 'not_supplied' && file && (
          <button type="button" onClick={file.retryRead}>
            Retry<span class="visually-hidden"> {label}</span>
          </button>
        )}
      </p>
    </div>
  );
}

/** Wraps before the closing parenthetical, such as "(within 8 m)", rather than inside it. */
function FactLine({ text }: { text: string }): JSX.Element {
  const [fact, parenthetical] = text.split(/(?=\([^(]*\)$)/);
  return (
    <p class="muted">
      {fact}
      <span class="phrase">{parenthetical}</span>
    </p>
  );
}
