import { geoDistance } from 'd3-geo';

export const EARTH_RADIUS_METERS = 6_371_009;

/** Degrees, in GeoJSON order. */
export type Position = [lon: number, lat: number];

/** Degrees. `west` and `east` pass ±180 where the box crosses the antimeridian. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

const DEGREES_PER_RADIAN = 180 / Math.PI;

export function getDistanceMeters(from: Position, to: Position): number {
  return geoDistance(from, to) * EARTH_RADIUS_METERS;
}

export function toArcDegrees(distanceMeters: number): number {
  return (distanceMeters / EARTH_RADIUS_METERS) * DEGREES_PER_RADIAN;
}

/** The box around a circle. A circle that holds a pole spans every longitude. */
export function getCircleBounds([lon, lat]: Position, radiusMeters: number): Bounds {
  const radius = toArcDegrees(radiusMeters);
  const latitudes = { south: Math.max(lat - radius, -90), north: Math.min(lat + radius, 90) };
  if (Math.abs(lat) + radius >= 90) return { ...latitudes, west: -180, east: 180 };
  const halfWidth =
    Math.asin(Math.sin(radius / DEGREES_PER_RADIAN) / Math.cos(lat / DEGREES_PER_RADIAN)) *
    DEGREES_PER_RADIAN;
  return { ...latitudes, west: lon - halfWidth, east: lon + halfWidth };
}

export function areBoundsOverlapping(first: Bounds, second: Bounds): boolean {
  if (first.south > second.north || first.north < second.south) return false;
  return [-360, 0, 360].some(
    (shift) => first.west + shift <= second.east && first.east + shift >= second.west,
  );
}
