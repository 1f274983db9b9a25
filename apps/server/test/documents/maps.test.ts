import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test } from 'vitest';
import { ASSETS_DIRECTORY } from '../../scripts/output-directories';
import { describePlace } from '../../src/features/maps/describe-place';
import { findPackTown } from '../../src/features/maps/find-pack-town';
import { MAP_COLORS } from '../../src/features/maps/map-colors';
import { renderShareMap } from '../../src/features/maps/render-share-map';
import { COLORS } from '../../src/features/typesetting/colors';
import { createLogger } from '../../src/logger';
import { readPixel } from './images';
import { NO_FIX } from './no-fix';
import { createStreetArchive, TILE_CENTER } from './street-archive';

const [CENTER_X, CENTER_Y] = [600, 308];
const DENVER = { lat: 39.7392, lon: -104.9903 };
const RURAL_KANSAS = { lat: 38.55, lon: -99.65 };

function createPack(...records) {
  return { captures: records.map((record) => record && { accuracy_m: 8, location_status: 'ok', ...record }) };
}

function renderPackMap(pack, settings = {}) {
  return renderShareMap(
    { assetsDirectory: ASSETS_DIRECTORY, settings, logger: createLogger('silent') },
    { packs: [{ pack }] },
  );
}

function findTown(...records) {
  return findPackTown({ assetsDirectory: ASSETS_DIRECTORY }, createPack(...records));
}

async function writeArchive(content) {
  const directory = await mkdtemp(path.join(tmpdir(), 'photo-proof-tiles-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(path.join(directory, 'streets.pmtiles'), content);
  return { PMTILES_PATH: path.join(directory, 'streets.pmtiles') };
}

describe('nearest town', () => {
  test.each([
    ['a neighbourhood', 39.733, -104.975, 'Denver'],
    ['a district that the data lists as a town', 34.1, -118.33, 'Los Angeles'],
    ['a city beside a larger one', 42.374, -71.11, 'Cambridge'],
    ['a city across a state border from a far larger one', 40.72, -74.06, 'Jersey City'],
    ['a name with accents', -23.55, -46.63, 'São Paulo'],
    ['the open sea', 36, -70, null],
    ['0/0', 0, 0, null],
    ['the North Pole', 90, 0, null],
  ])('for %s', async (_, lat, lon, expected) => {
    expect(await findTown({ lat, lon })).toBe(expected);
  });

  test('ignores captures that are redacted or have no fix', async () => {
    expect(await findTown(null, NO_FIX, DENVER)).toBe('Denver');
  });

  test.each([
    ['no capture has a fix', [NO_FIX]],
    ['the position is mocked', [{ ...DENVER, location_status: 'mocked' }]],
    ['the accuracy is 100 km', [{ ...DENVER, accuracy_m: 100_000 }]],
    ['the captures are far apart', [DENVER, RURAL_KANSAS]],
  ])('is null when %s', async (_, records) => {
    expect(await findTown(...records)).toBeNull();
  });

  test('the legend gives the distance to a town across the antimeridian', async () => {
    const place = await describePlace(ASSETS_DIRECTORY, [-179.99, -16.8], []);

    expect(place).toMatchObject({ label: 'NEAREST TOWN, 80 km AWAY', value: 'Labasa, Fiji' });
  });
});

describe('map from the bundled data', () => {
  test('is a PNG of 1200 x 720', async () => {
    const map = await renderPackMap(createPack(DENVER));

    expect(await sharp(map).metadata()).toMatchObject({ format: 'png', width: 1200, height: 720 });
  });

  test.each([
    ['the North Pole', 'water', 90, 0],
    ['the South Pole', 'land', -90, 0],
    ['Chukotka, at longitude 180', 'land', 67.3, 180],
    ['Chukotka, at longitude -180', 'land', 67.3, -180],
    ['0/0', 'water', 0, 0],
    ['the South Pacific', 'water', -48.9, -123.4],
    ['Lake Michigan', 'water', 43.3, -87.1],
    ['Kansas', 'land', RURAL_KANSAS.lat, RURAL_KANSAS.lon],
  ])('shows a pin at %s on %s', async (_, surface, lat, lon) => {
    const map = await renderPackMap(createPack({ lat, lon }));

    expect(await readPixel(map, CENTER_X, CENTER_Y - 25)).toBe(COLORS.accent);
    expect(await readPixel(map, CENTER_X - 7, CENTER_Y + 7)).toBe(MAP_COLORS[surface]);
    expect(await readPixel(map, CENTER_X + 7, CENTER_Y + 7)).toBe(MAP_COLORS[surface]);
  });

  test('draws an accuracy of 20 km as long as the scale bar of 20 km', async () => {
    const [length, scaleBarX, scaleBarY] = [160, 922, 685];

    const map = await renderPackMap(createPack({ ...RURAL_KANSAS, accuracy_m: 20_000 }));

    expect(await readPixel(map, CENTER_X, CENTER_Y + length - 4)).not.toBe(MAP_COLORS.land);
    expect(await readPixel(map, CENTER_X, CENTER_Y + length + 4)).toBe(MAP_COLORS.land);
    expect(await readPixel(map, scaleBarX + length, scaleBarY)).toBe(COLORS.band);
  });

  test('marks a mocked position', async () => {
    const map = await renderPackMap(createPack({ ...DENVER, location_status: 'mocked' }));

    expect(await readPixel(map, CENTER_X, CENTER_Y - 25)).toBe(COLORS.caution);
  });

  test.each([
    [
      'antipodal positions',
      [
        { lat: 0, lon: 0 },
        { lat: 0, lon: 180 },
      ],
    ],
    ['an accuracy larger than the Earth', [{ ...DENVER, accuracy_m: 1e300 }]],
  ])('shows a pin for %s', async (_, records) => {
    const map = await renderPackMap(createPack(...records));

    expect(await readPixel(map, CENTER_X, CENTER_Y - 25)).toBe(COLORS.accent);
  });

  test('is null without a fix', async () => {
    expect(await renderPackMap(createPack(NO_FIX, null))).toBeNull();
  });
});

describe('map from a PMTiles archive', () => {
  const PROTOMAPS = { roadLayer: 'roads', roadTags: { kind: 'major_road' }, buildingLayer: 'buildings' };
  const OPENMAPTILES = {
    roadLayer: 'transportation',
    roadTags: { class: 'primary' },
    buildingLayer: 'building',
  };

  test.each([
    ['Protomaps', PROTOMAPS],
    ['OpenMapTiles', OPENMAPTILES],
  ])('shows roads, buildings and water in the %s schema', async (_, schema) => {
    const settings = await writeArchive(createStreetArchive(schema));

    const map = await renderPackMap(createPack(TILE_CENTER), settings);

    expect(await readPixel(map, 50, CENTER_Y + 153)).toBe(MAP_COLORS.road);
    expect(await readPixel(map, CENTER_X - 210, CENTER_Y)).toBe(MAP_COLORS.building);
    expect(await readPixel(map, CENTER_X + 210, CENTER_Y)).toBe(MAP_COLORS.water);
  });

  test.each([
    ['outside the archive', createStreetArchive(PROTOMAPS), RURAL_KANSAS],
    ['at a pole', createStreetArchive(PROTOMAPS), { lat: 90, lon: 0 }],
    ['when the archive is damaged', Buffer.from('not an archive'), TILE_CENTER],
  ])('falls back to the bundled data %s', async (_, archive, position) => {
    const map = await renderPackMap(createPack(position), await writeArchive(archive));

    expect(map.equals(await renderPackMap(createPack(position)))).toBe(true);
  });
});
