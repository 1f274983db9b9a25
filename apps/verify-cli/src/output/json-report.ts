import { getWorstVerdict } from '@photo-proof/protocol/presentation';
import type { VerifiedBundlePack } from '../verify-bundle';
import { escapeControlCharacters } from './escape-control-characters';

/** The top level is always one pack's report. For several packs it is the worst one, and `packs` lists them all. */
export function toJsonReport(packs: VerifiedBundlePack[]): object {
  const reports = packs.map(({ report }) => report);
  const worstVerdict = getWorstVerdict(reports.map(({ verdict }) => verdict));
  return {
    ...reports.find(({ verdict }) => verdict === worstVerdict),
    packs: packs.length > 1 ? packs.map(({ directory, report }) => ({ directory, ...report })) : undefined,
  };
}

/** `\uXXXX` is also JSON's own escape, so the parsed value is unchanged. */
export function formatJson(value: object): string {
  return JSON.stringify(value, null, 2).split('\n').map(escapeControlCharacters).join('\n');
}
