import { getCircleBounds, getDistanceMeters, type Position } from './geodesy';
import { getTownCellKey, loadMapData, type StoredTown } from './map-data';

/** A position is "near" a town up to this far beyond its estimated edge. */
const NEAR_DISTANCE_METERS = 20_000;
const NEAR_SEARCH_RADIUS_METERS = 70_000;
const MAX_DETAILED_RADIUS_METERS = 500_000;
const PEOPLE_PER_SQUARE_METER = 3000 / 1e6;
/** A place inside a city this many times its size is taken for one of its neighbourhoods. */
const PARENT_POPULATION_RATIO = 8;

export interface Town {
  name: string;
  position: Position;
  population: number;
  countryCode: string;
  regionCode: string;
}

/** The data has only a centre and a population, so a town's extent is estimated as a circle. */
export function estimateTownRadius(town: Town): number {
  return Math.sqrt(Math.max(town.population, 1000) / PEOPLE_PER_SQUARE_METER / Math.PI);
}

function getDistanceToEdge(town: Town, position: Position): number {
  return getDistanceMeters(town.position, position) - estimateTownRadius(town);
}

export function isNearTown(town: Town, position: Position): boolean {
  return getDistanceToEdge(town, position) <= NEAR_DISTANCE_METERS;
}

/** Largest first. A search across a continent gets only the largest town of each cell. */
export async function findTowns(
  assetsDirectory: string,
  center: Position,
  radiusMeters: number,
): Promise<Town[]> {
  const cells = await loadMapData(
    assetsDirectory,
    radiusMeters <= MAX_DETAILED_RADIUS_METERS ? 'all-towns' : 'overview-towns',
  );
  const { west, south, east, north } = getCircleBounds(center, radiusMeters);
  const storedTowns: StoredTown[] = [];
  for (let lat = Math.floor(south); lat <= north; lat++) {
    for (let lon = Math.floor(west); lon < east; lon++) {
      const cell = cells[getTownCellKey(lon, lat)];
      if (cell) storedTowns.push(...(JSON.parse(cell) as StoredTown[]));
    }
  }
  return storedTowns
    .map(([name, lon, lat, population, countryCode, regionCode]): Town => ({
      name,
      position: [lon, lat],
      population,
      countryCode,
      regionCode,
    }))
    .filter((town) => getDistanceMeters(town.position, center) <= radiusMeters)
    .sort((first, second) => second.population - first.population);
}

export function findLowestScoring(towns: Town[], getScore: (town: Town) => number): Town | undefined {
  return towns.reduce<Town | undefined>(
    (best, town) => (best && getScore(best) <= getScore(town) ? best : town),
    undefined,
  );
}

/** The name that a person at `position` would give for where they are. Null far from any town. */
export async function findNearbyTown(assetsDirectory: string, position: Position): Promise<Town | null> {
  const candidates = await findTowns(assetsDirectory, position, NEAR_SEARCH_RADIUS_METERS);
  const nearTowns = candidates.filter((town) => isNearTown(town, position));
  // A large city's circle reaches across borders, so the closest centre decides the state and the country.
  const closestTown = findLowestScoring(nearTowns, (town) => getDistanceMeters(town.position, position));
  const towns = nearTowns.filter(
    (town) => town.countryCode === closestTown?.countryCode && town.regionCode === closestTown.regionCode,
  );
  const enclosingTowns = towns.filter((town) => getDistanceToEdge(town, position) <= 0);
  const localTown = findLowestScoring(
    enclosingTowns,
    (town) => getDistanceMeters(town.position, position) / estimateTownRadius(town),
  );
  if (!localTown) return findLowestScoring(towns, (town) => getDistanceToEdge(town, position)) ?? null;

  const parentCity = enclosingTowns.find(
    (town) => town.population >= PARENT_POPULATION_RATIO * localTown.population,
  );
  return parentCity ?? localTown;
}
