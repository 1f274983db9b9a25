import { COLORS } from '../typesetting/colors';
import { areBoundsOverlapping, getCircleBounds, type Bounds, type Position } from './geodesy';
import { MAP_COLORS } from './map-colors';
import { loadMapData, type ShapeKind, type StoredShape } from './map-data';
import { MAP_HEIGHT, MAP_WIDTH, type MapView } from './map-view';

const MAX_DETAILED_METERS_PER_PIXEL = 2500;
const DETAIL_MARGIN_METERS = 300_000;
const MAX_DISTANT_POINT_COUNT = 4000;

/** In drawing order. */
const ATTRIBUTES_BY_KIND: Record<ShapeKind, string> = {
  land: `fill="${MAP_COLORS.land}" stroke="${MAP_COLORS.shore}" stroke-width="1.5"`,
  county_border: `stroke="${MAP_COLORS.minorBorder}" stroke-width="1.5" stroke-dasharray="7 5"`,
  river: `stroke="${MAP_COLORS.shore}" stroke-width="3" stroke-opacity="0.6"`,
  lake: `fill="${MAP_COLORS.water}" stroke="${MAP_COLORS.shore}" stroke-width="1.5"`,
  state_border: `stroke="${COLORS.ruleStrong}" stroke-width="1.2"`,
  country_border: `stroke="${COLORS.ruleStrong}" stroke-width="2"`,
};

/** Thins out the points beyond `detailBounds`: projecting a continent's whole coast would dominate the time. */
function decodePart(part: string, detailBounds: Bounds): Position[] {
  const bytes = Buffer.from(part, 'base64');
  const pointCount = bytes.length / 8;
  const distantPointStep = Math.ceil(pointCount / MAX_DISTANT_POINT_COUNT);
  const positions: Position[] = [];
  for (let index = 0; index < pointCount; index++) {
    const lon = bytes.readFloatLE(index * 8);
    const lat = bytes.readFloatLE(index * 8 + 4);
    const isKept =
      index % distantPointStep === 0 ||
      index === pointCount - 1 ||
      areBoundsOverlapping({ west: lon, south: lat, east: lon, north: lat }, detailBounds);
    if (isKept) positions.push([lon, lat]);
  }
  return positions;
}

function getShapePath(view: MapView, { kind, parts }: StoredShape): string {
  const detailBounds = getCircleBounds(view.center, 2 * view.radiusMeters + DETAIL_MARGIN_METERS);
  const coordinates = parts.map((part) => decodePart(part, detailBounds));
  const isArea = kind === 'land' || kind === 'lake';
  return view.getPath(isArea ? { type: 'Polygon', coordinates } : { type: 'MultiLineString', coordinates });
}

/** Sea, land, water and borders from the bundled data. `landCover` is SVG that shows only on land. */
export async function drawShapes(assetsDirectory: string, view: MapView, landCover = ''): Promise<string> {
  const isDetailed = view.metersPerPixel <= MAX_DETAILED_METERS_PER_PIXEL;
  const allShapes = await loadMapData(assetsDirectory, isDetailed ? 'detailed-shapes' : 'overview-shapes');
  const bounds = getCircleBounds(view.center, view.radiusMeters);
  const shapes = allShapes.filter((shape) => areBoundsOverlapping(shape, bounds));

  const layers = Object.entries(ATTRIBUTES_BY_KIND).map(([kind, attributes]) => {
    const pathData = shapes
      .filter((shape) => shape.kind === kind)
      .map((shape) => getShapePath(view, shape))
      .join('');
    const layer = `<path d="${pathData}" ${attributes}/>`;
    if (kind !== 'land' || !landCover) return layer;
    return `${layer}<clipPath id="land"><path d="${pathData}"/></clipPath><g clip-path="url(#land)">${landCover}</g>`;
  });
  return `<rect width="${MAP_WIDTH}" height="${MAP_HEIGHT}" fill="${MAP_COLORS.water}"/>${layers.join('')}`;
}
