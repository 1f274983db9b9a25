import type { SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../database/database';
import { ApiError } from '../../http/api-error';
import { isPackLive } from './is-pack-live';

export interface LivePack {
  id: string;
  title: string | null;
  photo_count: number;
  video_count: number;
  sealed_at: Date;
  available_until: Date;
}

export function selectLivePacks(
  database: Database,
  userId: string,
  now: Date,
): SelectQueryBuilder<Tables, 'packs', LivePack> {
  return database
    .selectFrom('packs')
    .select(['id', 'title', 'photo_count', 'video_count', 'sealed_at', 'available_until'])
    .where('user_id', '=', userId)
    .where(isPackLive(now))
    .$narrowType<{ sealed_at: Date; available_until: Date }>();
}

export async function requireLivePack(
  database: Database,
  userId: string,
  packId: string,
  now: Date,
): Promise<LivePack> {
  const pack = await selectLivePacks(database, userId, now).where('id', '=', packId).executeTakeFirst();
  if (!pack) throw new ApiError('pack_not_found', `pack_id ${packId} is not a sealed, unexpired pack`);
  return pack;
}
