import { MAX_UNSEALED_PACK_COUNT, normalizeSearchText, type UploadsResponse } from '@photo-proof/api';
import { hashCanonicalJson, type CaptureRecord, type Submission } from '@photo-proof/protocol';
import type { Insertable } from 'kysely';
import type { Database } from '../../database/database';
import { runWithAccountLock } from '../../database/lock-account';
import type { PacksTable } from '../../database/pack-tables';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { signUrl } from '../../http/signed-urls';
import type { Storage } from '../../ports/storage';
import { settleFileDeletion } from '../files/file-deletion';
import { getOriginalKey } from '../files/storage-keys';
import { createPackNotFoundError } from '../packs/pack-errors';
import { validateSubmission } from './validate-submission';

function toPendingPack(userId: string, submission: Submission, now: Date): Insertable<PacksTable> {
  const { manifest, captures } = submission;
  const photos = captures.filter((record) => record.kind === 'photo');
  const captions = captures.flatMap((record) => record.caption ?? []);
  return {
    id: manifest.pack_id,
    user_id: userId,
    state: 'pending',
    profile: manifest.profile,
    manifest_sha256: hashCanonicalJson(manifest),
    submission_json: JSON.stringify(submission),
    title: manifest.title,
    note: manifest.note,
    captions,
    search_text: normalizeSearchText([manifest.title, manifest.note, ...captions].join(' ')),
    photo_count: photos.length,
    video_count: captures.length - photos.length,
    first_photo_index: photos[0]?.index ?? null,
    captured_start: manifest.captured_start,
    submitted_at: now,
  };
}

async function insertPendingPack(
  transaction: Database,
  storage: Storage,
  pack: Insertable<PacksTable>,
): Promise<void> {
  const unsealedPacks = await transaction
    .selectFrom('packs')
    .select('id')
    .where('user_id', '=', pack.user_id)
    .where('state', '=', 'pending')
    .execute();
  if (unsealedPacks.length >= MAX_UNSEALED_PACK_COUNT) {
    throw new ApiError(
      'too_many_unsealed_packs',
      `the limit is ${MAX_UNSEALED_PACK_COUNT} unsealed packs; seal or delete one`,
    );
  }

  const { numInsertedOrUpdatedRows } = await transaction
    .insertInto('packs')
    .values(pack)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  const belongsToAnotherAccount = numInsertedOrUpdatedRows === 0n;
  if (belongsToAnotherAccount) throw createPackNotFoundError(pack.id);
  await settleFileDeletion(transaction, storage, pack.id);
}

/** Keeps the files that the new records still describe, and returns the records whose file is missing. */
async function replaceCaptures(
  transaction: Database,
  storage: Storage,
  packId: string,
  records: CaptureRecord[],
): Promise<CaptureRecord[]> {
  const rows = await transaction.selectFrom('captures').selectAll().where('pack_id', '=', packId).execute();
  const uploadedIndexes = new Set<number>();
  for (const row of rows) {
    const record = records.find(({ index }) => index === row.index);
    if (record?.sha256 !== row.sha256 || record.bytes !== row.bytes || record.mime !== row.mime) {
      await transaction
        .deleteFrom('captures')
        .where('pack_id', '=', packId)
        .where('index', '=', row.index)
        .execute();
      await storage.deleteFile(getOriginalKey(packId, row));
    } else if (row.uploaded_at) {
      uploadedIndexes.add(row.index);
    }
  }

  await transaction
    .insertInto('captures')
    .values(
      records.map(({ index, mime, bytes, sha256 }) => ({ pack_id: packId, index, mime, bytes, sha256 })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return records.filter(({ index }) => !uploadedIndexes.has(index));
}

/** Stores or replaces an unsealed pack, and returns an upload URL for each file that is still missing. */
export async function submitPack(
  dependencies: Dependencies,
  userId: string,
  packId: string,
  submission: Submission,
): Promise<UploadsResponse> {
  const { database, storage, clock } = dependencies;
  await validateSubmission(database, userId, packId, submission);
  const pack = toPendingPack(userId, submission, clock.now());

  const missingRecords = await runWithAccountLock(database, userId, async (transaction) => {
    const storedPack = await transaction
      .selectFrom('packs')
      .select(['state', 'manifest_sha256'])
      .where('id', '=', packId)
      .where('user_id', '=', userId)
      .executeTakeFirst();

    if (!storedPack) {
      await insertPendingPack(transaction, storage, pack);
    } else if (storedPack.state === 'pending') {
      await transaction
        .updateTable('packs')
        .set(pack)
        .where('id', '=', packId)
        .where('user_id', '=', userId)
        .execute();
    } else if (storedPack.state === 'deleted') {
      throw createPackNotFoundError(packId);
    } else if (storedPack.manifest_sha256 === pack.manifest_sha256) {
      return [];
    } else {
      throw new ApiError('pack_already_sealed', `pack_id ${packId} is sealed with another manifest`);
    }
    return replaceCaptures(transaction, storage, packId, submission.captures);
  });

  return {
    uploads: missingRecords.map(({ index, sha256 }) => ({
      index,
      url: signUrl(dependencies, `/uploads/${packId}/${index}/${sha256}`),
    })),
  };
}
