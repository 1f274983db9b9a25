import { geoAzimuthalEquidistant, geoPath, type GeoPermissibleObjects, type GeoProjection } from 'd3-geo';
import { EARTH_RADIUS_METERS, toArcDegrees, type Position } from './geodesy';

export const MAP_WIDTH = 1200;
export const MAP_HEIGHT = 720;

/** Pixels. */
export type Point = [x: number, y: number];

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** The part of the image above the legend. */
export const MAP_FRAME: Box = { x: 0, y: 0, width: MAP_WIDTH, height: 616 };

export interface MapView {
  center: Position;
  metersPerPixel: number;
  /** From the centre to a corner. */
  radiusMeters: number;
  projection: GeoProjection;
  /** SVG path data, clipped to the view. */
  getPath(geometry: GeoPermissibleObjects): string;
}

const CLIP_MARGIN = 40;

/** The projection is centred on the view, so the poles and the antimeridian are positions like any other. */
export function createMapView(
  center: Position,
  metersPerPixel: number,
  { x, y, width, height }: Box = MAP_FRAME,
): MapView {
  const radiusMeters = (Math.hypot(width, height) / 2) * metersPerPixel;
  const projection = geoAzimuthalEquidistant()
    .rotate([-center[0], -center[1]])
    .scale(EARTH_RADIUS_METERS / metersPerPixel)
    .translate([x + width / 2, y + height / 2])
    .clipAngle(Math.min(toArcDegrees(radiusMeters) + 1, 179))
    .clipExtent([
      [x - CLIP_MARGIN, y - CLIP_MARGIN],
      [x + width + CLIP_MARGIN, y + height + CLIP_MARGIN],
    ]);
  const path = geoPath(projection).digits(1);
  return { center, metersPerPixel, radiusMeters, projection, getPath: (geometry) => path(geometry) ?? '' };
}

export function isInsideBox([pointX, pointY]: Point, { x, y, width, height }: Box): boolean {
  return pointX >= x && pointX <= x + width && pointY >= y && pointY <= y + height;
}

export function areBoxesOverlapping(first: Box, second: Box): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}
