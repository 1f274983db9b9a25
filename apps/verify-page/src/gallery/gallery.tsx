import { describeCaptureCounts, formatCount } from '@photo-proof/protocol/presentation';
import { EyeOff } from 'lucide-preact';
import type { ComponentChildren, JSX } from 'preact';
import type { PackCheck } from '../checking/pack-check';
import { Section } from '../ui/section';
import { CaptureCard } from './capture-card';

// With this many captures or fewer, every card is wider than a thumbnail.
const MAX_LARGE_CARD_COUNT = 2;

export function Gallery({ check, aside }: { check: PackCheck; aside: ComponentChildren }): JSX.Element {
  const { captures, pack } = check;
  const firstPhoto = captures.find(({ record }) => record.kind === 'photo');
  const redactedCount = pack.captures.length - captures.length;
  return (
    <Section title={describeCaptureCounts(pack.captures) || 'No captures'} aside={aside}>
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
