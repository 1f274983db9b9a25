import { describeOutcome, getWorstVerdict, VERDICT_TITLES } from '@photo-proof/protocol/presentation';
import { RotateCw } from 'lucide-preact';
import type { JSX } from 'preact';
import type { Verification, VerificationState } from '../checking/verification';
import { formatMegabytes } from '../ui/format-numbers';
import { STATUS_STYLES, type StatusName } from '../ui/status';
import { Cautions } from './cautions';
import { ReadProgress } from './read-progress';

interface VerdictText {
  status: StatusName;
  /** Undefined until the checks have ended. */
  verdict?: string;
  title: string;
  sentence: string;
  footnote: string;
}

export function VerdictPanel({ verification }: { verification: Verification }): JSX.Element {
  const state = verification.state.value;
  const { status, verdict, title, sentence, footnote } = describeState(state);
  const { tone, Icon } = STATUS_STYLES[status];
  return (
    <section class={`verdict ${tone}`} aria-label="Verdict" data-verdict={verdict}>
      <div class="verdict-outcome" role="status">
        <Icon class="verdict-icon" />
        <h2>{title}</h2>
        <p>{sentence}</p>
      </div>
      <div class="verdict-footer">
        <p class="muted">{footnote}</p>
        <VerdictControls verification={verification} />
      </div>
      {state.phase === 'done' && <Cautions verifiedPacks={state.verifiedPacks} />}
    </section>
  );
}

function describeState(state: VerificationState): VerdictText {
  switch (state.phase) {
    case 'checking':
      return {
        status: 'checking',
        title: 'Checking',
        sentence: 'Your browser is comparing every original with what was sealed.',
        footnote: 'There is no result until it has finished.',
      };
    case 'awaiting_consent':
      return {
        status: 'not_checked',
        title: 'Not checked yet',
        sentence: 'To check these captures, your browser has to download the originals.',
        footnote: 'It is waiting because you are on mobile data, or saving data.',
      };
    case 'error':
      return {
        status: 'not_checked',
        verdict: 'unchecked',
        title: 'Could not be checked',
        sentence: state.message,
        footnote: 'This says nothing about the photos themselves.',
      };
    case 'done': {
      const verdict = getWorstVerdict(state.verifiedPacks.map(({ report }) => report.verdict));
      const sentence = describeOutcome(state.verifiedPacks);
      const namesTown = state.verifiedPacks.some(
        ({ nearestTown }) => nearestTown && sentence.includes(nearestTown),
      );
      const footnote = `Checked just now by your own browser.${namesTown ? ' The town is named by our server and is not sealed.' : ''}`;
      return { status: verdict, verdict, title: VERDICT_TITLES[verdict], sentence, footnote };
    }
  }
}

function VerdictControls({ verification }: { verification: Verification }): JSX.Element | null {
  const { phase } = verification.state.value;
  const files = verification.packs.value.flatMap((check) => [...check.files.values()]);
  const totalBytes = files.reduce((sum, file) => sum + file.bytes, 0);

  if (phase === 'checking') return <ReadProgress files={files} totalBytes={totalBytes} />;
  if (phase === 'awaiting_consent') {
    return (
      <button type="button" class="button primary" onClick={verification.giveConsent}>
        Download {formatMegabytes(totalBytes)} and check
      </button>
    );
  }
  if (phase === 'done' && files.every((file) => file.digest.value)) return null;
  return (
    <button type="button" class="button primary" onClick={verification.retry}>
      <RotateCw size={18} />
      Retry
    </button>
  );
}
