import {
  describeOutcome,
  getWorstVerdict,
  UNSEALED_GROUPING_NOTICE,
  VERDICT_TITLES,
} from '@photo-proof/protocol/presentation';
import type { VerifiedBundlePack } from '../verify-bundle';
import { escapeControlCharacters } from './escape-control-characters';
import { formatPackSections, type TextOptions } from './pack-sections';

export function formatTextReport(packs: VerifiedBundlePack[], options: TextOptions): string {
  const verdict = getWorstVerdict(packs.map(({ report }) => report.verdict));
  const lines = [
    ...formatSummary(packs),
    ...(packs.length > 1
      ? formatCollection(packs, options)
      : packs.flatMap((pack) => formatPackSections(pack, options))),
    '',
    `Verdict: ${verdict}`,
  ];
  // Every line passes through here, so no field of a pack reaches the terminal unescaped.
  return lines.map(escapeControlCharacters).join('\n');
}

function formatSummary(packs: VerifiedBundlePack[]): string[] {
  const verdict = getWorstVerdict(packs.map(({ report }) => report.verdict));
  return [VERDICT_TITLES[verdict].toUpperCase(), describeOutcome(packs)];
}

function formatCollection(packs: VerifiedBundlePack[], options: TextOptions): string[] {
  return [
    UNSEALED_GROUPING_NOTICE,
    ...packs.flatMap((pack, index) => [
      '',
      `=== Pack ${index + 1} of ${packs.length}: ${pack.directory} ===`,
      ...formatSummary([pack]),
      ...formatPackSections(pack, options),
    ]),
  ];
}
