// graphile-worker leaves the job of a killed process locked for four hours. Heartbeats shorten that to minutes.
import { subDays } from 'date-fns/subDays';
import { subSeconds } from 'date-fns/subSeconds';
import { sql } from 'kysely';
import type { Dependencies } from '../dependencies';
import type { Job } from './job';

export const HEARTBEAT_INTERVAL_MS = 15_000;
const HEARTBEAT_TIMEOUT_SECONDS = 60;
/** How long a job that has used all its attempts stays visible in the metrics. */
const FAILED_JOB_RETENTION_DAYS = 7;

export async function recordHeartbeat({ database, clock }: Dependencies, jobId: string): Promise<void> {
  const heartbeat = { job_id: jobId, recorded_at: clock.now() };
  await database
    .insertInto('job_heartbeats')
    .values(heartbeat)
    .onConflict((conflict) => conflict.column('job_id').doUpdateSet(heartbeat))
    .execute();
}

export const queueRecoveryJob: Job = {
  name: 'release_abandoned_jobs',
  schedule: '* * * * *',
  async run({ database, clock }) {
    const cutoff = subSeconds(clock.now(), HEARTBEAT_TIMEOUT_SECONDS);
    // The queue unlocks all the jobs of a worker at once, so none of them may be alive.
    await sql`
      select graphile_worker.force_unlock_workers(array(
        select locked_by from graphile_worker.jobs left join job_heartbeats on job_id = jobs.id
        where locked_by is not null
        group by locked_by having max(greatest(locked_at, recorded_at)) < ${cutoff}
      ))
    `.execute(database);
    await database.deleteFrom('job_heartbeats').where('recorded_at', '<', cutoff).execute();

    await sql`
      select graphile_worker.complete_jobs(array(
        select id from graphile_worker.jobs
        where attempts >= max_attempts and run_at < ${subDays(clock.now(), FAILED_JOB_RETENTION_DAYS)}
      ))
    `.execute(database);
  },
};
