import { type Verdict, verdictSchema } from '../schemas/layer-result';

/** An empty list is `incomplete`: nothing was checked. */
export function getWorstVerdict(verdicts: Verdict[]): Verdict {
  return verdictSchema.options.findLast((verdict) => verdicts.includes(verdict)) ?? 'incomplete';
}
