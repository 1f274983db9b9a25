import { type CaptureStatus, INTEGRITY_LAYERS } from '../verification/report';
import { describeShownCount, getCaptureLabel } from './capture-label';
import { describeUnchanged } from './describe-unchanged';
import { formatList } from './format-list';
import { getSignedCaptureStatus } from './signed-capture-status';
import type { VerifiedPack } from './verified-pack';
import { getWorstVerdict } from './worst-verdict';

type Sentence = (labels: string) => string;

const STATUS_SENTENCES = {
  file_changed: {
    one: (label) => `${label} is different from the one that was sealed.`,
    many: (labels) => `${labels} are different from the ones that were sealed.`,
  },
  record_changed: {
    one: (label) => `The details of ${label}, such as its time, place or caption, were changed.`,
    many: (labels) => `The details of ${labels}, such as their times, places or captions, were changed.`,
  },
  not_supplied: {
    one: (label) => `${label} could not be checked, because its file was not available.`,
    many: (labels) => `${labels} could not be checked, because their files were not available.`,
  },
} satisfies Partial<Record<CaptureStatus, { one: Sentence; many: Sentence }>>;

/** What a recipient reads first, for one pack or for all packs of a collection. */
export function describeOutcome(packs: VerifiedPack[]): string {
  if (packs.length === 0) return 'There is nothing to check.';
  const verdict = getWorstVerdict(packs.map(({ report }) => report.verdict));
  if (verdict === 'verified' || verdict === 'caution') {
    return [...describeRedaction(packs), describeUnchanged(packs), ...describeBiometricFailure(packs)].join(
      ' ',
    );
  }
  return [
    ...describeCaptures(packs, 'file_changed'),
    ...describeCaptures(packs, 'record_changed'),
    ...describePackFailure(packs),
    ...describeCaptures(packs, 'not_supplied'),
    ...describeUnchangedCount(packs),
    ...describeRedaction(packs),
  ].join(' ');
}

function describeCaptures(packs: VerifiedPack[], status: keyof typeof STATUS_SENTENCES): string[] {
  const labels = packs.flatMap((verifiedPack) =>
    verifiedPack.report.captures
      .filter((capture) => capture.status === status)
      .map(({ ordinal }) => getCaptureLabel(verifiedPack.pack.captures[ordinal - 1]?.kind ?? null, ordinal))
      .map((label) => (packs.length > 1 ? `${label} of ${getPackLabel(verifiedPack, packs)}` : label)),
  );
  if (labels.length === 0) return [];
  return [STATUS_SENTENCES[status][labels.length === 1 ? 'one' : 'many'](formatList(labels))];
}

/** The first failure that `describeCaptures` does not already explain. */
function describePackFailure(packs: VerifiedPack[]): string[] {
  for (const verifiedPack of packs) {
    const { captures, layers } = verifiedPack.report;
    const explainedPrefixes = captures
      .filter(({ status }) => status === 'file_changed' || status === 'record_changed')
      .map(({ index }) => `capture.${index}.`);
    const failure = layers
      .filter(({ layer }) => INTEGRITY_LAYERS.includes(layer))
      .flatMap(({ checks }) => checks)
      .find(
        ({ id, status }) => status === 'fail' && !explainedPrefixes.some((prefix) => id.startsWith(prefix)),
      );
    if (!failure) continue;
    return packs.length > 1
      ? [`There is a problem with ${getPackLabel(verifiedPack, packs)}.`, failure.detail]
      : [failure.detail];
  }
  return [];
}

function describeUnchangedCount(packs: VerifiedPack[]): string[] {
  const count = packs
    .flatMap(({ report }) => report.captures.map((capture) => getSignedCaptureStatus(capture, report)))
    .filter((status) => status === 'unchanged').length;
  if (count === 0) return [];
  return [count === 1 ? 'One other capture is unchanged.' : `${count} other captures are unchanged.`];
}

function describeBiometricFailure(packs: VerifiedPack[]): string[] {
  const layers = packs.flatMap(({ report }) => report.layers);
  const hasFailure = layers.some(({ layer, status }) => layer === 'biometric' && status === 'fail');
  return hasFailure ? ['A fingerprint or face confirmation is claimed but not proved.'] : [];
}

function describeRedaction(packs: VerifiedPack[]): string[] {
  const captures = packs.flatMap(({ pack }) => pack.captures);
  const shownCount = captures.filter((record) => record !== null).length;
  return shownCount < captures.length ? [describeShownCount(shownCount, captures.length)] : [];
}

function getPackLabel(verifiedPack: VerifiedPack, packs: VerifiedPack[]): string {
  const { title } = verifiedPack.pack.manifest;
  const isTitleUnique = packs.filter(({ pack }) => pack.manifest.title === title).length === 1;
  return title && isTitleUnique ? `“${title}”` : `pack ${packs.indexOf(verifiedPack) + 1}`;
}
