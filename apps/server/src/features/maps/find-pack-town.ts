import type { Pack } from '@photo-proof/protocol';
import type { Dependencies } from '../../dependencies';
import { listFixes } from './fixes';
import { findNearbyTown, isNearTown } from './towns';

const MAX_ACCURACY_METERS = 20_000;

/** The town for "taken near Denver". Null unless that is true of every position that the pack shows. */
export async function findPackTown(
  { assetsDirectory }: Pick<Dependencies, 'assetsDirectory'>,
  pack: Pack,
): Promise<string | null> {
  const fixes = listFixes(pack).sort((first, second) => first.accuracyMeters - second.accuracyMeters);
  if (!fixes[0] || fixes.some((fix) => fix.isMocked || fix.accuracyMeters > MAX_ACCURACY_METERS)) return null;
  const town = await findNearbyTown(assetsDirectory, fixes[0].position);
  return town && fixes.every((fix) => isNearTown(town, fix.position)) ? town.name : null;
}
