import { sql } from 'kysely';

/** Skips the backoff of the failed jobs and runs them. */
export async function retryQueuedJobs(server) {
  await sql`
    select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())
  `.execute(server.database);
  await server.runQueuedJobs();
}
