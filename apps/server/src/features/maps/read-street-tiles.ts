import { open } from 'node:fs/promises';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { PMTiles, TileType } from 'pmtiles';
import { EARTH_RADIUS_METERS, getCircleBounds, type Position } from './geodesy';
import type { MapView, Point } from './map-view';

const MAX_MERCATOR_LATITUDE = 85;
const MIN_STREET_ZOOM = 11;
const MIN_TILE_PIXELS = 600;

export interface StreetFeature {
  layerName: string;
  isPolygon: boolean;
  properties: Record<string, unknown>;
  /** Rings or lines, in the view's pixels. */
  parts: Point[][];
}

export interface StreetTiles {
  features: StreetFeature[];
  /** HTML, as the archive states it. */
  attribution: string | undefined;
}

/** Web Mercator, in fractions of a tile. */
function toTileCoordinates([lon, lat]: Position, zoom: number): Point {
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return [((lon + 180) / 360) * 2 ** zoom, ((1 - mercatorY / Math.PI) / 2) * 2 ** zoom];
}

function toPosition([x, y]: Point, zoom: number): Position {
  const mercatorY = Math.PI * (1 - (2 * y) / 2 ** zoom);
  return [(x / 2 ** zoom) * 360 - 180, (Math.atan(Math.sinh(mercatorY)) * 180) / Math.PI];
}

async function readTile(
  archive: PMTiles,
  view: MapView,
  layerNames: string[],
  zoom: number,
  [tileX, tileY]: Point,
): Promise<StreetFeature[] | null> {
  const response = await archive.getZxy(zoom, (tileX + 2 ** zoom) % 2 ** zoom, tileY);
  if (!response) return null;
  const { layers } = new VectorTile(new PbfReader(response.data));
  return layerNames.flatMap((layerName) =>
    Array.from({ length: layers[layerName]?.length ?? 0 }, (_, index) => {
      const feature = layers[layerName]!.feature(index);
      const project = ({ x, y }: { x: number; y: number }): Point =>
        view.projection(toPosition([tileX + x / feature.extent, tileY + y / feature.extent], zoom)) as Point;
      const parts = feature.loadGeometry().map((part) => part.map(project));
      return { layerName, isPolygon: feature.type === 3, properties: feature.properties, parts };
    }),
  );
}

async function readArchive(
  archive: PMTiles,
  view: MapView,
  layerNames: string[],
): Promise<StreetTiles | null> {
  const { tileType, maxZoom } = await archive.getHeader();
  if (tileType !== TileType.Mvt)
    throw new Error(`PMTILES_PATH has tile type ${tileType}, expected vector tiles`);

  const { west, south, east, north } = getCircleBounds(view.center, view.radiusMeters);
  const parallelMeters = 2 * Math.PI * EARTH_RADIUS_METERS * Math.cos((view.center[1] * Math.PI) / 180);
  const zoom = Math.min(
    Math.floor(Math.log2(parallelMeters / view.metersPerPixel / MIN_TILE_PIXELS)),
    maxZoom,
  );
  if (zoom < MIN_STREET_ZOOM || Math.max(north, -south) > MAX_MERCATOR_LATITUDE) return null;

  const [centerX, centerY] = toTileCoordinates(view.center, zoom).map(Math.floor);
  const [minX, minY] = toTileCoordinates([west, north], zoom);
  const [maxX, maxY] = toTileCoordinates([east, south], zoom);
  const tiles: StreetFeature[][] = [];
  for (let tileX = Math.floor(minX); tileX <= maxX; tileX++) {
    for (let tileY = Math.floor(minY); tileY <= maxY; tileY++) {
      const tile = await readTile(archive, view, layerNames, zoom, [tileX, tileY]);
      if (!tile && tileX === centerX && tileY === centerY) return null;
      tiles.push(tile ?? []);
    }
  }
  const { attribution } = (await archive.getMetadata()) as { attribution?: string };
  return { features: tiles.flat(), attribution };
}

/** The named layers of the tiles under `view`. Null if the archive has no street-level tile at its centre. */
export async function readStreetTiles(
  archivePath: string,
  view: MapView,
  layerNames: string[],
): Promise<StreetTiles | null> {
  const file = await open(archivePath);
  try {
    const archive = new PMTiles({
      getKey: () => archivePath,
      async getBytes(offset, length) {
        const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset);
        return { data: buffer.buffer.slice(0, bytesRead) };
      },
    });
    return await readArchive(archive, view, layerNames);
  } finally {
    await file.close();
  }
}
