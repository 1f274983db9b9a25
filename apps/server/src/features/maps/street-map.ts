import { COLORS } from '../typesetting/colors';
import type { BaseMap } from './base-map';
import { drawStreetLabels } from './draw-street-labels';
import type { Position } from './geodesy';
import { MAP_COLORS } from './map-colors';
import { createMapView, MAP_FRAME } from './map-view';
import { readStreetTiles, type StreetFeature } from './read-street-tiles';
import type { MapDependencies } from './render-map';

const MIN_METERS_PER_PIXEL = 0.6;
const MAX_METERS_PER_PIXEL = 12;
const DEFAULT_ATTRIBUTION = '© OpenStreetMap contributors';

// The layer names and feature kinds of the Protomaps and OpenMapTiles schemas.
const LAYER_NAMES = {
  landCover: ['landuse', 'landcover'],
  water: ['water', 'waterway'],
  buildings: ['buildings', 'building'],
  roads: ['roads', 'transportation'],
  roadNames: ['roads', 'transportation_name'],
};
const PARK_KINDS = ['park', 'garden', 'grass', 'forest', 'wood', 'cemetery', 'golf_course'];
const PATH_KINDS = ['path', 'track', 'service', 'rail', 'other'];
const ROAD_CLASSES = [
  { kinds: ['minor_road', 'minor'], widthMeters: 8 },
  { kinds: ['major_road', 'medium_road', 'primary', 'secondary', 'tertiary'], widthMeters: 13 },
  { kinds: ['highway', 'motorway', 'trunk'], widthMeters: 18 },
];

function isVisible({ parts }: StreetFeature): boolean {
  const points = parts.flat();
  return (
    points.some(([x]) => x >= 0) &&
    points.some(([x]) => x <= MAP_FRAME.width) &&
    points.some(([, y]) => y >= 0) &&
    points.some(([, y]) => y <= MAP_FRAME.height)
  );
}

function selectFeatures(features: StreetFeature[], layerNames: string[], kinds?: string[]): StreetFeature[] {
  return features.filter(
    ({ layerName, properties }) =>
      layerNames.includes(layerName) &&
      (!kinds || kinds.includes(String(properties.kind ?? properties['pmap:kind'] ?? properties.class))),
  );
}

function drawFeatures(features: StreetFeature[], attributes: string): string {
  const subpaths = features
    .flatMap((feature) => feature.parts)
    .map((part) => `M${part.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`);
  return `<path d="${subpaths.join('')}" stroke-linecap="round" ${attributes}/>`;
}

function drawStreets(features: StreetFeature[], metersPerPixel: number): string {
  const polygons = features.filter((feature) => feature.isPolygon);
  const lines = features.filter((feature) => !feature.isPolygon);
  const drawRoads = (color: string, extraWidth: number): string[] =>
    ROAD_CLASSES.map(({ kinds, widthMeters }) =>
      drawFeatures(
        selectFeatures(lines, LAYER_NAMES.roads, kinds),
        `stroke="${color}" stroke-width="${widthMeters / metersPerPixel + extraWidth}"`,
      ),
    );
  return [
    `<rect width="${MAP_FRAME.width}" height="${MAP_FRAME.height}" fill="${COLORS.background}"/>`,
    drawFeatures(selectFeatures(polygons, LAYER_NAMES.landCover, PARK_KINDS), `fill="${MAP_COLORS.park}"`),
    drawFeatures(selectFeatures(polygons, LAYER_NAMES.water), `fill="${MAP_COLORS.water}"`),
    drawFeatures(selectFeatures(lines, LAYER_NAMES.water), `stroke="${MAP_COLORS.water}" stroke-width="5"`),
    drawFeatures(
      selectFeatures(polygons, LAYER_NAMES.buildings),
      `fill="${MAP_COLORS.building}" stroke="${COLORS.rule}"`,
    ),
    drawFeatures(
      selectFeatures(lines, LAYER_NAMES.roads, PATH_KINDS),
      `stroke="${COLORS.rule}" stroke-width="2"`,
    ),
    ...drawRoads(MAP_COLORS.roadCasing, 2.5),
    ...drawRoads(MAP_COLORS.road, 0),
  ].join('');
}

/** A map from the operator's PMTiles archive. Null if there is none, or it cannot show this area. */
export async function createStreetMap(
  { assetsDirectory, settings, logger }: MapDependencies,
  center: Position,
  minMetersPerPixel: number,
): Promise<BaseMap | null> {
  if (!settings.PMTILES_PATH || minMetersPerPixel > MAX_METERS_PER_PIXEL) return null;
  const view = createMapView(center, Math.max(minMetersPerPixel, MIN_METERS_PER_PIXEL));
  const layerNames = [...new Set(Object.values(LAYER_NAMES).flat())];
  const tiles = await readStreetTiles(settings.PMTILES_PATH, view, layerNames).catch((err: unknown) => {
    logger.warn({ err }, 'reading PMTILES_PATH failed; the map uses the bundled data');
    return null;
  });
  const features = tiles?.features.filter(isVisible) ?? [];
  // Without a road in view, the regional map says more.
  if (selectFeatures(features, LAYER_NAMES.roads).length === 0) return null;

  const attribution = tiles?.attribution?.replace(/<[^>]*>/g, '').replaceAll('&copy;', '©');
  return {
    view,
    attribution: `${attribution || DEFAULT_ATTRIBUTION} · Natural Earth`,
    draw: (reservedBoxes) =>
      drawStreets(features, view.metersPerPixel) +
      drawStreetLabels(assetsDirectory, selectFeatures(features, LAYER_NAMES.roadNames), reservedBoxes),
  };
}
