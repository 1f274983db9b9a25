import { COLORS } from '../typesetting/colors';
import { drawShapes } from './draw-shapes';
import { createMapView, MAP_WIDTH, type Box, type MapView, type Point } from './map-view';

export const LOCATOR_BOX: Box = { x: MAP_WIDTH - 276, y: 16, width: 260, height: 180 };

const MIN_METERS_PER_PIXEL = 16_000;
const MAX_METERS_PER_PIXEL = 80_000;
const ZOOM_OUT_FACTOR = 24;

/** An inset that shows where on the continent the map lies. */
export async function drawLocator(assetsDirectory: string, mainView: MapView): Promise<string> {
  const metersPerPixel = Math.min(
    Math.max(mainView.metersPerPixel * ZOOM_OUT_FACTOR, MIN_METERS_PER_PIXEL),
    MAX_METERS_PER_PIXEL,
  );
  const view = createMapView(mainView.center, metersPerPixel, LOCATOR_BOX);
  const [centerX, centerY] = view.projection(view.center) as Point;
  const { x, y, width, height } = LOCATOR_BOX;
  const frame = `x="${x}" y="${y}" width="${width}" height="${height}"`;
  return `<clipPath id="locator"><rect ${frame}/></clipPath>
    <g clip-path="url(#locator)">${await drawShapes(assetsDirectory, view)}</g>
    <rect ${frame} fill="${COLORS.surface}" fill-opacity="0.25" stroke="${COLORS.band}" stroke-width="2"/>
    <circle cx="${centerX}" cy="${centerY}" r="8" fill="${COLORS.accent}" stroke="${COLORS.surface}" stroke-width="3"/>`;
}
