import type { PackSummary } from '@photo-proof/api';
import { formatCount, formatDate } from '@photo-proof/protocol/presentation';
import type { LivePack } from './live-packs';

/** On one line, so that a title cannot pose as a line of the mail around it. */
export function getPackTitle(pack: LivePack | PackSummary): string {
  return pack.title?.replace(/\s+/g, ' ').trim() || 'Untitled pack';
}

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
