import {
  describeOutcome,
  describeUnavailablePacks,
  findCapturePairs,
  formatCount,
  UNSEALED_GROUPING_NOTICE,
} from '@photo-proof/protocol/presentation';
import { Info } from 'lucide-preact';
import type { JSX } from 'preact';
import type { PackCheck } from '../checking/pack-check';
import { PairList } from '../gallery/pair-list';
import type { Collection } from '../sources/report-source';
import { formatOrdinal } from '../ui/format-numbers';
import { HeadingTagContext } from '../ui/section';
import { Status } from '../ui/status';
import { PackReport } from './pack-report';

interface CollectionReportProps {
  collection: Collection;
  packs: PackCheck[];
}

export function CollectionReport({
  collection: { unavailablePackCount },
  packs,
}: CollectionReportProps): JSX.Element {
  const pairs = findCapturePairs(packs.map(({ pack }) => pack));
  return (
    <>
      <div class="stack">
        {unavailablePackCount > 0 && (
          <p class="notice with-icon">
            <Info size={20} />
            {describeUnavailablePacks(unavailablePackCount)}
          </p>
        )}
        {packs.length > 0 && <Contents packs={packs} pairCount={pairs.length} />}
      </div>
      {pairs.length > 0 && <PairList pairs={pairs} packs={packs} />}
      <HeadingTagContext.Provider value="h3">
        {packs.map((check, index) => (
          <CollectedPack key={index} check={check} ordinal={index + 1} />
        ))}
      </HeadingTagContext.Provider>
    </>
  );
}

function Contents({ packs, pairCount }: { packs: PackCheck[]; pairCount: number }): JSX.Element {
  return (
    <>
      <nav class="contents" aria-label="Contents">
        {pairCount > 0 && (
          <a href="#pairs">
            <span class="label">Compare</span>
            <strong>Before and after</strong>
            <span class="muted">{formatCount(pairCount, 'pair')}</span>
          </a>
        )}
        {packs.map((check, index) => (
          <a key={index} href={`#pack-${index + 1}`}>
            <span class="label">Pack {formatOrdinal(index + 1)}</span>
            <strong dir="auto">{check.title}</strong>
            <PackStatus check={check} />
          </a>
        ))}
      </nav>
      <p class="muted">{UNSEALED_GROUPING_NOTICE}</p>
    </>
  );
}

function CollectedPack({ check, ordinal }: { check: PackCheck; ordinal: number }): JSX.Element {
  const report = check.report.value;
  return (
    <article class="collected-pack" id={`pack-${ordinal}`} aria-label={check.title}>
      <header>
        <p class="status-line">
          <span class="label">Pack {formatOrdinal(ordinal)}</span>
          <PackStatus check={check} />
        </p>
        <h2 dir="auto">{check.title}</h2>
        <p>{report && describeOutcome([{ pack: check.pack, report }])}</p>
      </header>
      <PackReport check={check} />
    </article>
  );
}

function PackStatus({ check }: { check: PackCheck }): JSX.Element {
  return <Status name={check.report.value?.verdict ?? check.pendingStatus.value} />;
}
