import type { ComponentChildren, JSX } from 'preact';
import type { Verification } from '../checking/verification';
import { Viewer } from '../viewer/viewer';
import { CollectionReport } from './collection-report';
import { FileComparison } from './file-comparison';
import { PackReport } from './pack-report';
import { VerdictPanel } from './verdict-panel';

interface ReportProps {
  verification: Verification;
  /** Further sections at the end of the report. */
  children?: ComponentChildren;
}

export function getReportTitle({ collection, packs }: Verification): string | undefined {
  return collection.value?.name ?? packs.value[0]?.title;
}

export function Report({ verification, children }: ReportProps): JSX.Element {
  const collection = verification.collection.value;
  const packs = verification.packs.value;
  return (
    <main class="sheet report">
      <VerdictPanel verification={verification} />
      {collection ? (
        <CollectionReport collection={collection} packs={packs} />
      ) : (
        packs[0] && <PackReport check={packs[0]} />
      )}
      {packs.length > 0 && (
        <div class="columns screen-only">
          {children}
          <FileComparison packs={packs} />
        </div>
      )}
      <p class="muted print-only">
        A printout cannot be checked. To repeat these checks, open {location.origin + location.pathname}
      </p>
      <Viewer />
    </main>
  );
}
