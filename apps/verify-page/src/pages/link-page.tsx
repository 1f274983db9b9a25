import type { JSX } from 'preact';
import type { Verification } from '../checking/verification';
import { Downloads } from '../report/downloads';
import { getReportTitle, Report } from '../report/report';
import { Band } from '../ui/band';

interface LinkPageProps {
  linkPath: string;
  verification: Verification;
}

export function LinkPage({ linkPath, verification }: LinkPageProps): JSX.Element {
  const packs = verification.packs.value;
  const hasPacks = packs.length > 0;
  return (
    <>
      <Band
        overline={verification.collection.value ? 'Collection' : 'Proof pack'}
        title={getReportTitle(verification) ?? 'Shared photos'}
        navigation={hasPacks && <a href="#downloads">Downloads</a>}
      />
      <Report verification={verification}>
        <Downloads linkPath={linkPath} packs={packs} />
      </Report>
    </>
  );
}
