import { findGeneralUrl } from '@photo-proof/api';
import { MAX_TIMESTAMP_TOKEN_COUNT, type Pack } from '@photo-proof/protocol';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import type { Dependencies } from '../../dependencies';
import { listLinks } from '../links/list-links';
import { getVerifyUrl } from '../links/slugs';
import { createUnavailableError, isCaptureGranted, selectGrantedPacks, type Grant } from './grant';
import type { Share, SharedPack } from './share';

type ShareDependencies = Pick<Dependencies, 'database' | 'clock' | 'settings'>;

/** The only place that redacts: nothing after it sees a record that the grant hides. Never empty. */
export async function loadSharedPacks(
  dependencies: ShareDependencies,
  grant: Grant,
  limit: number | null = null,
): Promise<[SharedPack, ...SharedPack[]]> {
  const timestampTokens = sql<string[]>`array(
    select token from timestamp_tokens where pack_id = packs.id order by authority_url limit ${MAX_TIMESTAMP_TOKEN_COUNT}
  )`;
  const rows = await selectGrantedPacks(dependencies, grant)
    .select(['id', 'pack_json', 'available_until', timestampTokens.as('timestamp_tokens')])
    .limit(limit)
    .execute();

  const [firstPack, ...otherPacks] = rows.map(({ id, pack_json, available_until, timestamp_tokens }) => {
    const pack = JSON.parse(pack_json!) as Pack;
    const captures = pack.captures.map((record) =>
      record && isCaptureGranted(grant, record.index) ? record : null,
    );
    return { id, pack: { ...pack, captures, timestamp_tokens }, availableUntil: available_until! };
  });
  if (!firstPack) throw createUnavailableError();
  return [firstPack, ...otherPacks];
}

async function describeCollection(
  database: Database,
  collectionId: string,
  livePackCount: number,
): Promise<Share['collection']> {
  const sealedCount = sql<number>`(
    select count(*)::int from packs where collection_id = collections.id and sealed_at is not null
  )`;
  const { name, sealed_count } = await database
    .selectFrom('collections')
    .select(['name', sealedCount.as('sealed_count')])
    .where('id', '=', collectionId)
    .executeTakeFirstOrThrow(createUnavailableError);
  return { name, unavailablePackCount: Math.max(0, sealed_count - livePackCount) };
}

async function findVerifyUrl(
  dependencies: ShareDependencies,
  { slug, packId, collectionId }: Grant,
): Promise<string | null> {
  if (slug) return getVerifyUrl(dependencies.settings, slug);
  return findGeneralUrl(
    await listLinks(dependencies, packId ? { pack_id: packId } : { collection_id: collectionId! }),
  );
}

export async function loadShare(dependencies: ShareDependencies, grant: Grant): Promise<Share> {
  const packs = await loadSharedPacks(dependencies, grant);
  return {
    collection: grant.packId
      ? null
      : await describeCollection(dependencies.database, grant.collectionId!, packs.length),
    verifyUrl: await findVerifyUrl(dependencies, grant),
    packs,
  };
}
