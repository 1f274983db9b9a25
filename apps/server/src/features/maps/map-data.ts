import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Bounds } from './geodesy';

export type ShapeKind = 'land' | 'lake' | 'river' | 'county_border' | 'state_border' | 'country_border';

export interface StoredShape extends Bounds {
  kind: ShapeKind;
  /** The rings of a polygon, or one line. Each is base64 of Float32 longitude and latitude pairs. */
  parts: string[];
}

export type StoredTown = [
  name: string,
  lon: number,
  lat: number,
  population: number,
  countryCode: string,
  regionCode: string,
];

/** The JSON of a `StoredTown[]` for each `getTownCellKey`. */
export type TownCells = Record<string, string>;

/** What `scripts/build-document-assets.ts` writes. The values stay encoded until a map needs them. */
export interface MapData {
  'detailed-shapes': StoredShape[];
  'overview-shapes': StoredShape[];
  'all-towns': TownCells;
  'overview-towns': TownCells;
}

const dataByPath = new Map<string, unknown>();

export function getMapDataPath(assetsDirectory: string, name: keyof MapData): string {
  return path.join(assetsDirectory, 'documents', `${name}.json`);
}

/** Names a cell of one degree by one degree. */
export function getTownCellKey(lon: number, lat: number): string {
  return `${(Math.floor(lon) + 360) % 360},${Math.floor(lat)}`;
}

export async function loadMapData<Name extends keyof MapData>(
  assetsDirectory: string,
  name: Name,
): Promise<MapData[Name]> {
  const dataPath = getMapDataPath(assetsDirectory, name);
  if (!dataByPath.has(dataPath)) {
    const data = readFile(dataPath, 'utf8').then((text) => JSON.parse(text));
    dataByPath.set(dataPath, data);
    data.catch(() => dataByPath.delete(dataPath));
  }
  return dataByPath.get(dataPath) as Promise<MapData[Name]>;
}
