/** "8 m", "2.5 km" or "1,200 km". */
export function formatDistance(meters: number): string {
  if (meters < 1000) return `${Math.max(Math.round(meters), 1)} m`;
  return `${(meters / 1000).toLocaleString('en', { maximumFractionDigits: meters < 10_000 ? 1 : 0 })} km`;
}
