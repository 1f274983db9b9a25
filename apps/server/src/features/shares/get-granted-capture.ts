import type { Mime } from '@photo-proof/protocol';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { createUnavailableError, isCaptureGranted, selectGrantedPacks, type Grant } from './grant';

export interface GrantedCapture {
  packId: string;
  index: number;
  mime: Mime;
}

/** A redacted capture gives the same error as one that never existed. */
export async function getGrantedCapture(
  dependencies: Pick<Dependencies, 'database' | 'clock'>,
  grant: Grant,
  index: number,
): Promise<GrantedCapture> {
  const { mime } = await selectGrantedPacks(dependencies, grant)
    .leftJoin('captures', (join) =>
      join.onRef('captures.pack_id', '=', 'packs.id').on('captures.index', '=', index),
    )
    .select('captures.mime')
    .executeTakeFirstOrThrow(createUnavailableError);
  if (!grant.packId || !mime || !isCaptureGranted(grant, index)) {
    throw new ApiError('capture_not_found', `there is no capture with index ${index}`);
  }
  return { packId: grant.packId, index, mime };
}
