import { formatCount } from '../../ui/format-quantities';
import type { CollectionOption } from './collection-store';

export function describeCollection({ packCount, hasLiveLink }: CollectionOption): string {
  return `${formatCount(packCount, 'pack')} · ${hasLiveLink ? 'Shared by link' : 'Not shared'}`;
}
