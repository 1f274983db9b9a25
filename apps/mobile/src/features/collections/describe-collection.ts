import { formatCount } from '@photo-proof/protocol/presentation';
import type { CollectionOption } from './collection-store';

export function describeCollection({ packCount, hasLiveLink }: CollectionOption): string {
  return `${formatCount(packCount, 'pack')} · ${hasLiveLink ? 'Shared by link' : 'Not shared'}`;
}
