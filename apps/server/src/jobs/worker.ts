import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  runMigrations,
  type RunnerOptions,
  type Task,
} from 'graphile-worker';
import { sql } from 'kysely';
import type { Pool } from 'pg';
import { createPool } from '../database/database';
import type { Dependencies } from '../dependencies';
import { cleanupJob } from '../features/files/cleanup-job';
import { previewJob } from '../features/previews/preview-job';
import { redactText } from '../logger';
import { enqueueJob, type Job } from './job';
import { HEARTBEAT_INTERVAL_MS, queueRecoveryJob, recordHeartbeat } from './queue-recovery-job';
import { RETENTION_JOBS } from './retention-jobs';
import { queueStartupJobs, SERVICE_JOBS } from './service-jobs';

const JOBS: Job[] = [cleanupJob, previewJob, queueRecoveryJob, ...RETENTION_JOBS, ...SERVICE_JOBS];
const JOB_CONCURRENCY = 4;
/** An occurrence that fell into a downtime of up to a day runs at the next start. */
const BACKFILL_PERIOD_MS = 24 * 60 * 60 * 1000;
const RESTART_DELAY_MS = 1000;

interface Worker {
  /** Resolves once the running jobs have finished. */
  stop(): Promise<void>;
}

function createTask(dependencies: Dependencies, job: Job): Task {
  const logger = dependencies.logger.child({ job: job.name });
  return async (payload, { job: { id, attempts } }) => {
    const heartbeatTimer = setInterval(() => {
      recordHeartbeat(dependencies, id).catch((err: unknown) => logger.warn({ err }, 'job heartbeat failed'));
    }, HEARTBEAT_INTERVAL_MS);
    try {
      await job.run(dependencies, payload);
    } catch (err) {
      logger.warn({ err, attempt: attempts }, 'job failed');
      // The queue stores this message, and a failed job's row outlives the account.
      throw new Error(redactText((err as Error).message), { cause: err });
    } finally {
      clearInterval(heartbeatTimer);
    }
  };
}

export function createRunnerOptions(dependencies: Dependencies): RunnerOptions {
  const { settings, logger } = dependencies;
  return {
    connectionString: settings.DATABASE_URL,
    concurrency: JOB_CONCURRENCY,
    maxPoolSize: JOB_CONCURRENCY,
    noHandleSignals: true,
    // Only batched results are awaited at shutdown; an unbatched one can leave a finished job locked for hours.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(JOBS.map((job) => [job.name, createTask(dependencies, job)])),
    // The metadata of a log entry holds the job's payload, so only its error is passed on.
    logger: new WorkerLogger(() => (level, message, metadata) => {
      const isLoggedByTask = metadata?.failure === true;
      if ((level === 'error' || level === 'warning') && !isLoggedByTask) {
        logger.warn({ err: metadata?.error }, redactText(message.split('\n')[0]!));
      }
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

async function startRunner(
  dependencies: Dependencies,
  pgPool: Pool,
): Promise<Worker & { ended: Promise<unknown> }> {
  const cronItems = JOBS.flatMap(({ name, schedule }) =>
    schedule
      ? [{ task: name, match: schedule, options: { jobKey: name, backfillPeriod: BACKFILL_PERIOD_MS } }]
      : [],
  );
  const { connectionString, maxPoolSize, ...options } = createRunnerOptions(dependencies);
  const runner = await run({ ...options, pgPool, parsedCronItems: parseCronItems(cronItems) });

  // A runner that fails to record a result, as in a database restart, takes no further job, and in
  // graphile-worker 0.17 its promises may then never settle.
  const ended = Promise.race([runner.promise, once(runner.events, 'pool:fatalError')]);
  return {
    ended,
    async stop() {
      // `stop` rejects if the runner has already stopped.
      await Promise.race([runner.stop().catch(() => ended), ended]);
    },
  };
}

export async function startWorker(dependencies: Dependencies): Promise<Worker> {
  const { database, settings, logger } = dependencies;
  await queueStartupJobs(database);
  await enqueueJob(database, queueRecoveryJob, {}, { jobKey: queueRecoveryJob.name });

  const pool = createPool(settings.DATABASE_URL, JOB_CONCURRENCY, logger);
  let runner = await startRunner(dependencies, pool);
  let isStopping = false;

  async function replaceEndedRunners(): Promise<void> {
    while (!isStopping) {
      await runner.ended;
      if (isStopping) break;
      await runner.stop();
      await setTimeout(RESTART_DELAY_MS);
      try {
        runner = await startRunner(dependencies, pool);
      } catch (err) {
        logger.warn({ err }, 'job runner restart failed');
      }
    }
    await runner.stop();
  }
  const replacementLoop = replaceEndedRunners();

  return {
    async stop() {
      isStopping = true;
      await Promise.all([runner.stop(), replacementLoop]);
      await pool.end();
    },
  };
}
