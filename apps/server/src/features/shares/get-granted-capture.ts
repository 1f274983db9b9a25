import type { Mime } from '@photo-proof/protocol';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { createUnavailableError, isCaptureGranted, selectGrantedPacks, type Grant } from './grant';

export interface GrantedCapture {
  packId: string;
  index: number;
  mime: Mime;
  sha256: string;
}

/** A redacted capture gives the same error as one that never existed. */
export async function getGrantedCapture(
  dependencies: Pick<Dependencies, 'database' | 'clock'>,
  grant: Grant,
  index: number,
): Promise<GrantedCapture> {
  const { mime, sha256 } = await selectGrantedPacks(dependencies, grant)
    .leftJoin('captures', (join) =>
      join.onRef('captures.pack_id', '=', 'packs.id').on('captures.index', '=', index),
    )
    .select(['captures.mime', 'captures.sha256'])
    .executeTakeFirstOrThrow(createUnavailableError);
  if (!grant.packId || !mime || !sha256 || !isCaptureGranted(grant, index)) {
    throw new ApiError('capture_not_found', `there is no capture with index ${index}`);
  }
  return { packId: grant.packId, index, mime, sha256 };
}
