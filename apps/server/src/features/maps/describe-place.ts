import type { LegendCell } from './draw-legend';
import { formatDistance } from './format-distance';
import { getDistanceMeters, type Position } from './geodesy';
import { estimateTownRadius, findLowestScoring, findTowns, type Town } from './towns';

const MAX_TOWN_DISTANCE_METERS = 500_000;

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

function formatTown({ name, countryCode, regionCode }: Town): string {
  // Only in the United States are GeoNames' region codes the abbreviations that people use.
  return [name, ...(countryCode === 'US' ? [regionCode] : []), countryNames.of(countryCode)].join(', ');
}

/** Names the nearest town, with its distance if `position` is outside it. */
export async function describePlace(
  assetsDirectory: string,
  position: Position,
  nearbyTown: Town | null,
): Promise<LegendCell> {
  const getDistance = (town: Town): number => getDistanceMeters(town.position, position);
  const town =
    nearbyTown ??
    findLowestScoring(await findTowns(assetsDirectory, position, MAX_TOWN_DISTANCE_METERS), getDistance);
  if (!town)
    return { label: 'NEAREST TOWN', value: `None within ${formatDistance(MAX_TOWN_DISTANCE_METERS)}` };
  const isInside = getDistance(town) <= estimateTownRadius(town);
  return {
    label: isInside ? 'NEAREST TOWN' : `NEAREST TOWN, ${formatDistance(getDistance(town))} AWAY`,
    value: formatTown(town),
  };
}
