import type { Pack } from '@photo-proof/protocol';
import type { Position } from './geodesy';

export interface Fix {
  position: Position;
  accuracyMeters: number;
  isMocked: boolean;
}

/** The positions of the captures that have one. A redacted capture has no record, and so no fix. */
export function listFixes(pack: Pack): Fix[] {
  return pack.captures.flatMap((record): Fix[] => {
    if (!record || record.lat === null || record.lon === null) return [];
    if (record.location_status !== 'ok' && record.location_status !== 'mocked') return [];
    return [
      {
        position: [record.lon, record.lat],
        accuracyMeters: Math.max(record.accuracy_m, 0),
        isMocked: record.location_status === 'mocked',
      },
    ];
  });
}
