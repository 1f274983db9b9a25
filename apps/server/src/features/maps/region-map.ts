import { geoGraticule } from 'd3-geo';
import { COLORS } from '../typesetting/colors';
import type { BaseMap } from './base-map';
import { drawShapes } from './draw-shapes';
import { drawTownLabels } from './draw-town-labels';
import { getCircleBounds, type Position } from './geodesy';
import { MAP_COLORS } from './map-colors';
import { createMapView, isInsideBox, MAP_FRAME, type MapView, type Point } from './map-view';
import { estimateTownRadius, findTowns, type Town } from './towns';

/** Any closer, and the bundled coastline would be visibly wrong. */
const MIN_METERS_PER_PIXEL = 125;
const MAX_SEARCH_METERS_PER_PIXEL = 8000;
const MIN_TOWN_COUNT = 3;
const GRATICULE_STEPS = [0.5, 1, 2, 5, 10, 30];
const MAX_GRATICULE_LINE_COUNT = 12;

/** Zooms out until there are towns by which a reader can tell where this is. */
async function findPopulatedView(
  assetsDirectory: string,
  center: Position,
  metersPerPixel: number,
): Promise<{ view: MapView; towns: Town[] }> {
  const view = createMapView(center, metersPerPixel);
  const candidates = await findTowns(assetsDirectory, center, view.radiusMeters);
  const towns = candidates.filter((town) => isInsideBox(view.projection(town.position) as Point, MAP_FRAME));
  if (towns.length >= MIN_TOWN_COUNT || metersPerPixel >= MAX_SEARCH_METERS_PER_PIXEL) return { view, towns };
  return findPopulatedView(assetsDirectory, center, metersPerPixel * 2);
}

function drawGraticule(view: MapView): string {
  const { west, south, east, north } = getCircleBounds(view.center, view.radiusMeters);
  const selectStep = (span: number): number =>
    GRATICULE_STEPS.find((step) => span / step <= MAX_GRATICULE_LINE_COUNT)!;
  const graticule = geoGraticule()
    .extent([
      [west, south],
      [east, north],
    ])
    .stepMinor([selectStep(east - west), selectStep(north - south)])
    .precision((east - west) / 100);
  return `<path d="${view.getPath(graticule())}" stroke="${COLORS.accent}" stroke-opacity="0.13"/>`;
}

function drawTownAreas(view: MapView, towns: Town[]): string {
  const circles = towns
    .map((town) => ({ town, radius: estimateTownRadius(town) / view.metersPerPixel }))
    .filter(({ radius }) => radius >= 2)
    .map(({ town, radius }) => {
      const [x, y] = view.projection(town.position) as Point;
      return `<circle cx="${x}" cy="${y}" r="${radius}"/>`;
    });
  return `<g fill="${MAP_COLORS.town}">${circles.join('')}</g>`;
}

/** A map of the surrounding region, from the bundled data. */
export async function createRegionMap(
  assetsDirectory: string,
  center: Position,
  minMetersPerPixel: number,
  mainTown: Town | undefined,
): Promise<BaseMap> {
  const { view, towns } = await findPopulatedView(
    assetsDirectory,
    center,
    Math.max(minMetersPerPixel, MIN_METERS_PER_PIXEL),
  );
  const shapes = await drawShapes(assetsDirectory, view, drawTownAreas(view, towns));
  return {
    view,
    attribution: 'Natural Earth · US Census Bureau',
    draw: (reservedBoxes) =>
      shapes +
      drawGraticule(view) +
      drawTownLabels(assetsDirectory, view, { mainTown, towns }, reservedBoxes),
  };
}
