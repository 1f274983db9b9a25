export function formatMegabytes(bytes: number): string {
  const megabytes = bytes / 1_000_000;
  return `${megabytes < 10 ? Math.ceil(megabytes * 10) / 10 : Math.round(megabytes)} MB`;
}

export function formatOrdinal(ordinal: number): string {
  return String(ordinal).padStart(2, '0');
}

/** "0:07". */
export function formatVideoDuration(durationMs: number): string {
  const seconds = Math.round(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
