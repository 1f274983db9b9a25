import type { Database } from '../database/database';
import { authCleanupJob } from '../features/auth/auth-cleanup-job';
import { codeMailJob } from '../features/auth/code-mail-job';
import { mailJob } from '../features/mail/mail-job';
import { revocationJob } from '../features/revocation/revocation-job';
import { timestampJob } from '../features/timestamps/timestamp-job';
import { enqueueJob, type Job } from './job';

export const SERVICE_JOBS: Job[] = [authCleanupJob, codeMailJob, mailJob, revocationJob, timestampJob];

export async function queueStartupJobs(database: Database): Promise<void> {
  await enqueueJob(database, revocationJob, {}, { jobKey: revocationJob.name });
}
