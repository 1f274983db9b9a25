import { sql } from 'kysely';
import type { Database } from '../database/database';
import type { Dependencies } from '../dependencies';

/** A job that throws is retried with exponential backoff, so `run` must be idempotent. */
export interface Job<Payload = unknown> {
  name: string;
  /** A crontab pattern in UTC. One process runs each occurrence. */
  schedule?: string;
  run(dependencies: Dependencies, payload: Payload): Promise<void>;
}

export interface EnqueueOptions {
  /** The default of 25 spans about three days; each further attempt adds six hours. */
  maxAttempts?: number;
  /** Replaces a waiting job with the same key. */
  jobKey?: string;
  /** Lower runs first. The default is 0. */
  priority?: number;
}

/** Given a transaction, the job exists if and only if that transaction commits. */
export async function enqueueJob<Payload>(
  database: Database,
  job: Job<Payload>,
  payload: Payload,
  { maxAttempts = 25, jobKey, priority = 0 }: EnqueueOptions = {},
): Promise<void> {
  await sql`select 1 from graphile_worker.add_job(
    ${job.name}, ${JSON.stringify(payload)}::json,
    max_attempts => ${maxAttempts}, job_key => ${jobKey ?? null}, priority => ${priority}
  )`.execute(database);
}
