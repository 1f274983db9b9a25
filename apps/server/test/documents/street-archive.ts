import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { PbfWriter } from 'pbf';
import { Compression, TileType, zxyToTileId } from 'pmtiles';

const HEADER_LENGTH = 127;
const [ZOOM, TILE_X, TILE_Y] = [15, 6827, 12_436];
const [LINE, POLYGON] = [2, 3];

/** The centre of the archive's only tile, in Denver. */
export const TILE_CENTER = { lat: 39.73676, lon: -104.99084 };

function createSquare(x, y, size) {
  const ring = [
    [x, y],
    [x + size, y],
    [x + size, y + size],
    [x, y + size],
    [x, y],
  ];
  return { type: POLYGON, geometry: [ring], tags: {} };
}

/** A PMTiles 3 archive with a road south of the centre, a building to the west and a pond to the east. */
export function createStreetArchive({ roadLayer, roadTags, buildingLayer }) {
  const road = {
    type: LINE,
    geometry: [
      [
        [0, 2448],
        [4096, 2448],
      ],
    ],
    tags: { ...roadTags, name: 'Elm Street <&>' },
  };
  const tile = fromGeojsonVt({
    [roadLayer]: { features: [road] },
    [buildingLayer]: { features: [createSquare(1300, 1850, 400)] },
    water: { features: [createSquare(2400, 1850, 400)] },
  });

  const directory = new PbfWriter();
  // The entry count, then the entry's tile id, run length, byte length and offset plus one.
  for (const value of [1, zxyToTileId(ZOOM, TILE_X, TILE_Y), 1, tile.length, 1]) directory.writeVarint(value);
  const metadata = Buffer.from(JSON.stringify({ attribution: '<a href="#">&copy; Test data</a>' }));
  const leafDirectories = Buffer.alloc(0);
  const sections = [directory.finish(), metadata, leafDirectories, tile];

  const header = Buffer.alloc(HEADER_LENGTH);
  header.write('PMTiles\x03');
  let offset = HEADER_LENGTH;
  for (const [index, section] of sections.entries()) {
    header.writeBigUInt64LE(BigInt(offset), 8 + index * 16);
    header.writeBigUInt64LE(BigInt(section.length), 16 + index * 16);
    offset += section.length;
  }
  header.set([Compression.None, Compression.None, TileType.Mvt, ZOOM, ZOOM], 97);
  return Buffer.concat([header, ...sections]);
}
