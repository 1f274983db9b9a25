import { INTEGRITY_LAYERS, type LayerReport } from '../verification/report';

/**
 * The layer's `detail`, then each failure that it omits, for documents that do not list the checks. The
 * integrity layers keep their summary, since each capture shows its own result.
 */
export function describeLayer({ layer, detail, checks }: LayerReport): string[] {
  if (INTEGRITY_LAYERS.includes(layer)) return [detail];
  const failures = checks.filter(({ status }) => status === 'fail').map((check) => check.detail);
  return [detail, ...failures.filter((failure) => !detail.includes(failure))];
}
