import type { SealResponse } from '@photo-proof/api';
import type { Pack, Submission } from '@photo-proof/protocol';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { createPackNotFoundError } from '../packs/pack-errors';
import { isPackLive } from '../retention/is-pack-live';
import { commitSeal } from './commit-seal';
import { toSealResponse } from './seal-response';
import { signPack } from './sign-pack';

type StoredPack = { state: 'pending'; submission: Submission } | { state: 'sealed'; seal: SealResponse };

async function getStoredPack(
  { database, clock, settings }: Dependencies,
  userId: string,
  packId: string,
): Promise<StoredPack> {
  const row = await database
    .selectFrom('packs')
    .select(['state', 'submission_json', 'pack_json', 'first_slug', 'expires_at'])
    .where('id', '=', packId)
    .where('user_id', '=', userId)
    .where((builder) => builder.or([builder('state', '=', 'pending'), isPackLive(clock.now())]))
    .executeTakeFirst();
  if (!row) throw createPackNotFoundError(packId);
  if (row.state === 'pending')
    return { state: 'pending', submission: JSON.parse(row.submission_json!) as Submission };
  const pack = JSON.parse(row.pack_json!) as Pack;
  return { state: 'sealed', seal: toSealResponse(settings, pack, row.first_slug!, row.expires_at!) };
}

/** Idempotent: a pack that is already sealed gives its stored seal. */
export async function sealSubmittedPack(
  dependencies: Dependencies,
  userId: string,
  packId: string,
  integrityToken: string | null,
): Promise<SealResponse> {
  const storedPack = await getStoredPack(dependencies, userId, packId);
  if (storedPack.state === 'sealed') return storedPack.seal;

  try {
    const signedPack = await signPack(dependencies, userId, storedPack.submission, integrityToken);
    return await commitSeal(dependencies, userId, signedPack);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    // The refusal may only mean that a concurrent request sealed or deleted this pack first.
    const currentPack = await getStoredPack(dependencies, userId, packId);
    if (currentPack.state === 'sealed') return currentPack.seal;
    throw error;
  }
}
