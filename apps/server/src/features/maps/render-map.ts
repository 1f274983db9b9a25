import { geoCentroid } from 'd3-geo';
import type { Dependencies } from '../../dependencies';
import { runSharp } from '../previews/run-sharp';
import type { Share } from '../shares/share';
import { describePlace } from './describe-place';
import { ATTRIBUTION_BOX, drawLegend } from './draw-legend';
import { drawLocator, LOCATOR_BOX } from './draw-locator';
import { drawPins, getPinBox, placePins } from './draw-pins';
import { listFixes, type Fix } from './fixes';
import { EARTH_RADIUS_METERS, getDistanceMeters, type Position } from './geodesy';
import { MAP_HEIGHT, MAP_WIDTH } from './map-view';
import { createRegionMap } from './region-map';
import { createStreetMap } from './street-map';

export type MapDependencies = Pick<Dependencies, 'assetsDirectory' | 'settings' | 'logger'>;

/** Every pin and accuracy circle lies within this many pixels of the centre. */
const CONTENT_RADIUS = 230;

function findCenter(fixes: Fix[]): Position {
  const centroid = geoCentroid({ type: 'MultiPoint', coordinates: fixes.map((fix) => fix.position) });
  // Antipodal positions have no centroid.
  return Number.isNaN(centroid[0]) ? fixes[0]!.position : centroid;
}

export async function renderMap(dependencies: MapDependencies, share: Share): Promise<Buffer | null> {
  const fixes = share.packs.flatMap(({ pack }) => listFixes(pack));
  if (fixes.length === 0) return null;

  const { assetsDirectory } = dependencies;
  const center = findCenter(fixes);
  const radiusMeters = Math.max(
    ...fixes.map((fix) => getDistanceMeters(center, fix.position) + fix.accuracyMeters),
  );
  const minMetersPerPixel = Math.min(radiusMeters, Math.PI * EARTH_RADIUS_METERS) / CONTENT_RADIUS;
  const place = await describePlace(assetsDirectory, center, fixes);

  const baseMap =
    (await createStreetMap(dependencies, center, minMetersPerPixel)) ??
    (await createRegionMap(assetsDirectory, center, minMetersPerPixel, place.town));
  const pins = placePins(baseMap.view, fixes);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${MAP_WIDTH}" height="${MAP_HEIGHT}" fill="none" stroke-linejoin="round">
    ${baseMap.draw([LOCATOR_BOX, ATTRIBUTION_BOX, ...pins.map(getPinBox)])}
    ${await drawLocator(assetsDirectory, baseMap.view)}
    ${drawPins(pins)}
    ${drawLegend(assetsDirectory, baseMap, fixes, place)}
  </svg>`;
  return runSharp((createImage) => createImage(Buffer.from(svg)).removeAlpha().png().toBuffer());
}
