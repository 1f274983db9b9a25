import type { LinkedPack } from '@photo-proof/api';
import type { CaptureRecord } from '@photo-proof/protocol';

export type PreviewSize = 'previews' | 'thumbnails';

export function getMediaUrl(link: LinkedPack, record: CaptureRecord): string {
  return `${link.base_path}/media/${record.index}`;
}

export function getPreviewUrl(link: LinkedPack, record: CaptureRecord, size: PreviewSize): string {
  return `${link.base_path}/${size}/${record.index}`;
}
