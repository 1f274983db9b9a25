import { formatCount } from '@photo-proof/protocol/presentation';

const MEGABYTE = 1024 * 1024;
const megabyteFormat = new Intl.NumberFormat(undefined, {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

export function formatCaptureCounts(photoCount: number, videoCount: number): string {
  const photos = formatCount(photoCount, 'photo');
  const videos = formatCount(videoCount, 'video');
  if (videoCount === 0) return photos;
  return photoCount === 0 ? videos : `${photos}, ${videos}`;
}

export function formatMegabytes(byteCount: number): string {
  return `${megabyteFormat.format(byteCount / MEGABYTE)} MB`;
}

export function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function formatDuration(durationMs: number): string {
  const seconds = Math.round(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${formatTwoDigits(seconds % 60)}`;
}
