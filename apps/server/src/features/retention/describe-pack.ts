import type { PackSummary } from '@photo-proof/api';
import { formatCount, formatDate } from '@photo-proof/protocol/presentation';
import type { LivePack } from './live-packs';

/** For example "10 photos, 1 video, sealed 5 January 2027". */
export function describePack(pack: LivePack | PackSummary): string {
  return [
    pack.photo_count > 0 && formatCount(pack.photo_count, 'photo'),
    pack.video_count > 0 && formatCount(pack.video_count, 'video'),
    `sealed ${formatDate(new Date(pack.sealed_at).toISOString())}`,
  ]
    .filter(Boolean)
    .join(', ');
}
