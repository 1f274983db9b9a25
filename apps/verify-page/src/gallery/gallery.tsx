import { captureKindSchema } from '@photo-proof/protocol';
import { formatCount, formatList } from '@photo-proof/protocol/presentation';
import { EyeOff } from 'lucide-preact';
import type { ComponentChildren, JSX } from 'preact';
import type { CaptureCheck, PackCheck } from '../checking/pack-check';
import { Section } from '../ui/section';
import { CaptureCard } from './capture-card';

// With this many captures or fewer, every card is wider than a thumbnail.
const MAX_LARGE_CARD_COUNT = 2;

export function Gallery({ check, aside }: { check: PackCheck; aside: ComponentChildren }): JSX.Element {
  const { captures, pack } = check;
  const firstPhoto = captures.find(({ record }) => record.kind === 'photo');
  const redactedCount = pack.captures.length - captures.length;
  return (
    <Section title={describeCaptureCount(captures)} aside={aside}>
      {pack.manifest.note && (
        <dl class="title-block">
          <div>
            <dt>Photographer’s note</dt>
            <dd class="user-text" dir="auto">
              {pack.manifest.note}
            </dd>
          </div>
        </dl>
      )}
      <ol class="gallery" aria-label="Captures">
        {captures.map((capture) => (
          <li key={capture.ordinal} aria-label={capture.label} data-status={capture.status}>
            <CaptureCard
              capture={capture}
              sequence={captures}
              previewSize={
                capture === firstPhoto || captures.length <= MAX_LARGE_CARD_COUNT ? 'previews' : 'thumbnails'
              }
            />
          </li>
        ))}
      </ol>
      {redactedCount > 0 && (
        <p class="notice with-icon">
          <EyeOff size={20} />
          {formatCount(redactedCount, 'more capture')} of this pack {redactedCount === 1 ? 'is' : 'are'} not
          shown. The sender chose which to share.
        </p>
      )}
    </Section>
  );
}

function describeCaptureCount(captures: CaptureCheck[]): string {
  const counts = captureKindSchema.options.flatMap((kind) => {
    const count = captures.filter(({ record }) => record.kind === kind).length;
    return count > 0 ? [formatCount(count, kind)] : [];
  });
  return formatList(counts) || 'No captures';
}
