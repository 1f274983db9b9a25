import type { LegendCell } from './draw-legend';
import type { Fix } from './fixes';
import { formatDistance } from './format-distance';
import { getDistanceMeters, type Position } from './geodesy';
import { estimateTownRadius, findLowestScoring, findNearbyTown, findTowns, type Town } from './towns';

const MAX_TOWN_DISTANCE_METERS = 500_000;
/** Fixes further than this from their centre have no one nearest town. */
const MAX_PLACE_RADIUS_METERS = 10_000;

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

function formatTown({ name, countryCode, regionCode }: Town): string {
  // Only in the United States are GeoNames' region codes the abbreviations that people use.
  return [name, ...(countryCode === 'US' ? [regionCode] : []), countryNames.of(countryCode)].join(', ');
}

/** Names the nearest town, with its distance if `center` is outside it. */
export async function describePlace(
  assetsDirectory: string,
  center: Position,
  fixes: Fix[],
): Promise<LegendCell & { town?: Town }> {
  const getDistance = ({ position }: Town | Fix): number => getDistanceMeters(position, center);
  if (fixes.some((fix) => getDistance(fix) > MAX_PLACE_RADIUS_METERS))
    return { label: 'TAKEN IN', value: 'Several places' };

  const town =
    (await findNearbyTown(assetsDirectory, center)) ??
    findLowestScoring(await findTowns(assetsDirectory, center, MAX_TOWN_DISTANCE_METERS), getDistance);
  if (!town)
    return { label: 'NEAREST TOWN', value: `None within ${formatDistance(MAX_TOWN_DISTANCE_METERS)}` };
  const isInside = getDistance(town) <= estimateTownRadius(town);
  return {
    label: isInside ? 'NEAREST TOWN' : `NEAREST TOWN, ${formatDistance(getDistance(town))} AWAY`,
    value: formatTown(town),
    town,
  };
}
