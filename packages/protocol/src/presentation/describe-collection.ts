import { formatCount } from './format-list';

export const UNSEALED_GROUPING_NOTICE =
  'Each pack is sealed and checked by itself. The grouping is the owner’s and is not sealed.';

export function describeUnavailablePacks(count: number): string {
  return `${formatCount(count, 'pack')} of this collection ${count === 1 ? 'is' : 'are'} no longer available.`;
}
