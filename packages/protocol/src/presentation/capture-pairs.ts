import type { CaptureRecord } from '../schemas/capture-record';
import type { Pack } from '../schemas/pack';

const EARTH_RADIUS_METERS = 6_371_009;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface PairedCapture {
  packIndex: number;
  ordinal: number;
  record: CaptureRecord;
}

interface PairDistance {
  meters: number;
  /** The sum of the two positions' accuracy radii. */
  uncertaintyMeters: number;
}

export interface CapturePair {
  before: PairedCapture;
  after: PairedCapture;
  /** Null unless both captures have a real position. */
  distance: PairDistance | null;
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
    return before ? [{ before, after, distance: measureDistance(before.record, after.record) }] : [];
  });
}

function formatLength(meters: number): string {
  return Math.round(meters) < 1000 ? `${Math.round(meters)} m` : `${(meters / 1000).toFixed(1)} km`;
}

export function describePairDistance(distance: PairDistance | null): string {
  if (distance === null) return 'Distance unknown';
  return `Taken ${formatLength(distance.meters)} apart, give or take ${formatLength(distance.uncertaintyMeters)}`;
}

/** The haversine formula. */
function measureDistance(before: CaptureRecord, after: CaptureRecord): PairDistance | null {
  const [from, to] = [before, after].map(getPositionInRadians);
  if (!from || !to) return null;
  const haversine =
    Math.sin((to.lat - from.lat) / 2) ** 2 +
    Math.cos(from.lat) * Math.cos(to.lat) * Math.sin((to.lon - from.lon) / 2) ** 2;
  return {
    meters: 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(haversine, 1))),
    uncertaintyMeters: before.accuracy_m + after.accuracy_m,
  };
}

function getPositionInRadians({
  lat,
  lon,
  location_status,
}: CaptureRecord): { lat: number; lon: number } | null {
  if (location_status !== 'ok' || lat === null || lon === null) return null;
  return { lat: lat * RADIANS_PER_DEGREE, lon: lon * RADIANS_PER_DEGREE };
}
