import type { CaptureRecord } from '../schemas/capture-record';
import type { Pack } from '../schemas/pack';

const EARTH_RADIUS_METERS = 6_371_009;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface PairedCapture {
  packIndex: number;
  ordinal: number;
  record: CaptureRecord;
}

export interface CapturePair {
  before: PairedCapture;
  after: PairedCapture;
  /** Null unless both captures have a real position. */
  distanceMeters: number | null;
}

/** Matches each `reference_sha256` with the shown capture that has that hash. */
export function findCapturePairs(packs: Pick<Pack, 'captures'>[]): CapturePair[] {
  const captures = packs.flatMap((pack, packIndex) =>
    pack.captures.flatMap((record, position) =>
      record ? [{ packIndex, ordinal: position + 1, record }] : [],
    ),
  );
  return captures.flatMap((after) => {
    const { reference_sha256 } = after.record;
    const before =
      reference_sha256 &&
      captures.find((other) => other !== after && other.record.sha256 === reference_sha256);
    return before ? [{ before, after, distanceMeters: getDistanceMeters(before.record, after.record) }] : [];
  });
}

export function describePairDistance(distanceMeters: number | null): string {
  if (distanceMeters === null) return 'Distance unknown';
  if (distanceMeters < 1) return 'Taken less than 1 m apart';
  const meters = Math.round(distanceMeters);
  return meters < 1000 ? `Taken ${meters} m apart` : `Taken ${(meters / 1000).toFixed(1)} km apart`;
}

/** The haversine formula. */
function getDistanceMeters(before: CaptureRecord, after: CaptureRecord): number | null {
  const [from, to] = [before, after].map(getPositionInRadians);
  if (!from || !to) return null;
  const haversine =
    Math.sin((to.lat - from.lat) / 2) ** 2 +
    Math.cos(from.lat) * Math.cos(to.lat) * Math.sin((to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

function getPositionInRadians({
  lat,
  lon,
  location_status,
}: CaptureRecord): { lat: number; lon: number } | null {
  if (location_status !== 'ok' || lat === null || lon === null) return null;
  return { lat: lat * RADIANS_PER_DEGREE, lon: lon * RADIANS_PER_DEGREE };
}
