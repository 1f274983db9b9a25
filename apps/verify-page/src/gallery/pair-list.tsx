import { describePairDistance, type CapturePair } from '@photo-proof/protocol/presentation';
import type { JSX } from 'preact';
import type { PackCheck } from '../checking/pack-check';
import { formatOrdinal } from '../ui/format-numbers';
import { Section } from '../ui/section';
import { CaptureCard } from './capture-card';

const SIDE_TITLES = ['Before', 'After'];

export function PairList({ pairs, packs }: { pairs: CapturePair[]; packs: PackCheck[] }): JSX.Element {
  const rows = pairs.map(({ before, after, distance }) => ({
    distance,
    captures: [before, after].flatMap(
      ({ packIndex, ordinal }) =>
        packs[packIndex]?.captures.find((capture) => capture.ordinal === ordinal) ?? [],
    ),
  }));
  const sequence = rows.flatMap(({ captures }) => captures);
  return (
    <Section title="Before and after" id="pairs">
      <p class="muted">
        Each later photo names the fingerprint of the one that it repeats. Your browser matched them.
      </p>
      <ol class="pairs" aria-label="Pairs">
        {rows.map(({ captures, distance }, index) => (
          <li key={index}>
            <p class="status-line">
              <span class="label">Pair {formatOrdinal(index + 1)}</span>
              <span class="muted">{describePairDistance(distance)}</span>
            </p>
            {captures.map((capture, side) => (
              <div key={side} role="group" aria-label={SIDE_TITLES[side]}>
                <p>
                  <strong>{SIDE_TITLES[side]}</strong> <bdi class="muted">{capture.packTitle}</bdi>
                </p>
                <CaptureCard capture={capture} sequence={sequence} previewSize="previews" />
              </div>
            ))}
          </li>
        ))}
      </ol>
    </Section>
  );
}
