import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  runMigrations,
  type RunnerOptions,
} from 'graphile-worker';
import { sql } from 'kysely';
import type { Dependencies } from '../dependencies';
import { cleanupJob } from '../features/files/cleanup-job';
import { previewJob } from '../features/previews/preview-job';
import { redactText } from '../logger';
import type { Job } from './job';
import { RETENTION_JOBS } from './retention-jobs';
import { queueStartupJobs, SERVICE_JOBS } from './service-jobs';

const JOBS: Job[] = [cleanupJob, previewJob, ...RETENTION_JOBS, ...SERVICE_JOBS];
const JOB_CONCURRENCY = 4;
/** An occurrence that fell into a downtime of up to a day runs at the next start. */
const BACKFILL_PERIOD_MS = 24 * 60 * 60 * 1000;

export function createRunnerOptions(dependencies: Dependencies): RunnerOptions {
  const { settings, logger } = dependencies;
  return {
    connectionString: settings.DATABASE_URL,
    concurrency: JOB_CONCURRENCY,
    maxPoolSize: JOB_CONCURRENCY,
    noHandleSignals: true,
    // Only batched results are awaited at shutdown; an unbatched one can leave a finished job locked for hours.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(
      JOBS.map((job) => [job.name, (payload: unknown) => job.run(dependencies, payload)]),
    ),
    // The metadata of a log entry holds the job's payload, so only its error is passed on.
    logger: new WorkerLogger(() => (level, message, metadata) => {
      const [firstLine = ''] = message.split('\n');
      if (level === 'error' || level === 'warning')
        logger.warn({ err: metadata?.error }, redactText(firstLine));
    }),
  };
}

export async function migrateJobQueue(dependencies: Dependencies): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    // Processes that start together would otherwise both try to create the queue's schema.
    await sql`select pg_advisory_xact_lock(hashtext('migrate_job_queue'))`.execute(transaction);
    await runMigrations(createRunnerOptions(dependencies));
  });
}

export async function startWorker(dependencies: Dependencies): Promise<{ stop(): Promise<void> }> {
  await queueStartupJobs(dependencies.database);
  const cronItems = JOBS.flatMap(({ name, schedule }) =>
    schedule
      ? [{ task: name, match: schedule, options: { jobKey: name, backfillPeriod: BACKFILL_PERIOD_MS } }]
      : [],
  );
  return run({ ...createRunnerOptions(dependencies), parsedCronItems: parseCronItems(cronItems) });
}
