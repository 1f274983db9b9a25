import { geoCentroid } from 'd3-geo';
import type { Dependencies } from '../../dependencies';
import { runSharp } from '../previews/run-sharp';
import { describePlace } from './describe-place';
import { ATTRIBUTION_BOX, drawLegend } from './draw-legend';
import { drawLocator, LOCATOR_BOX } from './draw-locator';
import { drawPins, getPinBox, placePins } from './draw-pins';
import type { Fix } from './fixes';
import { EARTH_RADIUS_METERS, getDistanceMeters, type Position } from './geodesy';
import { MAP_HEIGHT, MAP_WIDTH } from './map-view';
import { createRegionMap } from './region-map';
import { createStreetMap } from './street-map';
import { findNearbyTown } from './towns';

export type MapDependencies = Pick<Dependencies, 'assetsDirectory' | 'settings' | 'logger'>;

/** Every pin and accuracy circle lies within this many pixels of the centre. */
const CONTENT_RADIUS = 230;
/** Fixes further than this from their centre have no one nearest town. */
const MAX_PLACE_RADIUS_METERS = 10_000;

function findCenter(fixes: Fix[]): Position {
  const centroid = geoCentroid({ type: 'MultiPoint', coordinates: fixes.map((fix) => fix.position) });
  // Antipodal positions have no centroid.
  return Number.isNaN(centroid[0]) ? fixes[0]!.position : centroid;
}

/** A PNG of one or more fixes. */
export async function renderMap(dependencies: MapDependencies, fixes: Fix[]): Promise<Buffer> {
  const { assetsDirectory } = dependencies;
  const center = findCenter(fixes);
  const radiusMeters = Math.max(
    ...fixes.map((fix) => getDistanceMeters(center, fix.position) + fix.accuracyMeters),
  );
  const minMetersPerPixel = Math.min(radiusMeters, Math.PI * EARTH_RADIUS_METERS) / CONTENT_RADIUS;
  const isOnePlace = fixes.every((fix) => getDistanceMeters(center, fix.position) <= MAX_PLACE_RADIUS_METERS);
  const town = isOnePlace ? await findNearbyTown(assetsDirectory, center) : null;
  const place = isOnePlace
    ? await describePlace(assetsDirectory, center, town)
    : { label: 'TAKEN IN', value: 'Several places' };

  const baseMap =
    (await createStreetMap(dependencies, center, minMetersPerPixel)) ??
    (await createRegionMap(assetsDirectory, center, minMetersPerPixel, town));
  const pins = placePins(baseMap.view, fixes);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${MAP_WIDTH}" height="${MAP_HEIGHT}" fill="none" stroke-linejoin="round">
    ${baseMap.draw([LOCATOR_BOX, ATTRIBUTION_BOX, ...pins.map(getPinBox)])}
    ${await drawLocator(assetsDirectory, baseMap.view)}
    ${drawPins(pins)}
    ${drawLegend(assetsDirectory, baseMap, fixes, place)}
  </svg>`;
  return runSharp((createImage) => createImage(Buffer.from(svg)).removeAlpha().png().toBuffer());
}
