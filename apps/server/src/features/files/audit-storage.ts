import { sql, type SelectQueryBuilder } from 'kysely';
import pLimit from 'p-limit';
import type { Database, Tables } from '../../database/database';
import type { CapturesTable } from '../../database/pack-tables';
import type { Dependencies } from '../../dependencies';
import type { Storage } from '../../ports/storage';
import { hashStoredFile } from './hash-stored-file';
import { getOriginalKey } from './storage-keys';

export interface AuditProgress {
  checkedCount: number;
  damagedCount: number;
  totalCount: number;
}

export interface AuditListener {
  onProgress(progress: AuditProgress): void;
  onDamage(key: string, problem: string): void;
}

const BATCH_SIZE = 100;
const READ_CONCURRENCY = 4;

function selectSealedCaptures(database: Database): SelectQueryBuilder<Tables, 'captures' | 'packs', object> {
  return database
    .selectFrom('captures')
    .innerJoin('packs', 'packs.id', 'captures.pack_id')
    .where('packs.state', '=', 'sealed');
}

async function findProblem(storage: Storage, key: string, expected: CapturesTable): Promise<string | null> {
  try {
    const actual = await hashStoredFile(storage, key);
    if (!actual) return 'missing';
    if (actual.bytes !== expected.bytes) return `has ${actual.bytes} bytes, expected ${expected.bytes}`;
    return actual.sha256 === expected.sha256
      ? null
      : `has sha256 ${actual.sha256}, expected ${expected.sha256}`;
  } catch (error) {
    return `unreadable: ${(error as Error).message}`;
  }
}

/** Hashes the original of every sealed capture again. It changes nothing. */
export async function auditStorage(
  { database, storage }: Pick<Dependencies, 'database' | 'storage'>,
  listener: AuditListener,
): Promise<AuditProgress> {
  const { totalCount } = await selectSealedCaptures(database)
    .select(sql<number>`count(*)::int`.as('totalCount'))
    .executeTakeFirstOrThrow();
  const progress = { checkedCount: 0, damagedCount: 0, totalCount };

  async function auditCapture(capture: CapturesTable): Promise<void> {
    const key = getOriginalKey(capture.pack_id, capture);
    const problem = await findProblem(storage, key, capture);
    progress.checkedCount += 1;
    if (!problem) return;
    // A pack that was deleted during the audit is not damaged.
    const sealedPack = await selectSealedCaptures(database)
      .select('packs.id')
      .where('packs.id', '=', capture.pack_id)
      .executeTakeFirst();
    if (!sealedPack) return;
    progress.damagedCount += 1;
    listener.onDamage(key, problem);
  }

  const batchQuery = selectSealedCaptures(database)
    .selectAll('captures')
    .orderBy('pack_id')
    .orderBy('index')
    .limit(BATCH_SIZE);
  let captures = await batchQuery.execute();
  while (captures.length > 0) {
    await pLimit(READ_CONCURRENCY).map(captures, auditCapture);
    listener.onProgress({ ...progress });
    const { pack_id, index } = captures.at(-1)!;
    captures = await batchQuery.where(sql<boolean>`(pack_id, index) > (${pack_id}, ${index})`).execute();
  }
  return progress;
}
