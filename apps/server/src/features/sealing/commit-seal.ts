import type { SealResponse } from '@photo-proof/api';
import { runWithAccountLock } from '../../database/lock-account';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { enqueueJob } from '../../jobs/job';
import { generateSlug } from '../links/slugs';
import { takePackQuota } from '../plans/take-pack-quota';
import { previewJob } from '../previews/preview-job';
import { queueTimestamps } from '../timestamps/timestamp-job';
import { toSealResponse } from './seal-response';
import type { SignedPack } from './sign-pack';

/** Behind mail and timestamps: a preview that is missing is rendered on request. */
const PREVIEW_JOB_PRIORITY = 10;

/** Takes the quota and stores the seal, its first link and its jobs in one transaction. */
export function commitSeal(
  dependencies: Dependencies,
  userId: string,
  { pack, report }: SignedPack,
): Promise<SealResponse> {
  const { pack_id, manifest_sha256 } = pack.seal;
  const sealedAt = new Date(pack.seal.sealed_at);
  const slug = generateSlug();

  return runWithAccountLock(dependencies.database, userId, async (transaction, user) => {
    const expiresAt = await takePackQuota(transaction, user, sealedAt);
    const { numUpdatedRows } = await transaction
      .updateTable('packs')
      .set({
        state: 'sealed',
        submission_json: null,
        pack_json: JSON.stringify(pack),
        first_slug: slug,
        verdict: report.verdict,
        warnings: JSON.stringify(report.warnings),
        sealed_at: sealedAt,
        expires_at: expiresAt,
      })
      .where((builder) => builder.and({ id: pack_id, user_id: userId, state: 'pending', manifest_sha256 }))
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n)
      throw new ApiError('pack_changed', `pack_id ${pack_id} changed during the seal; retry`);

    await transaction
      .insertInto('links')
      .values({ slug, user_id: userId, pack_id, created_at: sealedAt })
      .execute();
    await enqueueJob(transaction, previewJob, { pack_id }, { priority: PREVIEW_JOB_PRIORITY });
    await queueTimestamps(transaction, dependencies, pack_id);
    return toSealResponse(dependencies.settings, pack, slug, expiresAt);
  });
}
