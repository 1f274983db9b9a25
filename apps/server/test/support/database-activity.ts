import { sql } from 'kysely';

/** The backend process ids of this database's connections that wait for a lock. */
export async function listLockWaiters(database) {
  const { rows } = await sql`
    select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(database);
  return rows.map(({ pid }) => pid);
}

export async function listQueuedJobs(database, name) {
  const { rows } = await sql`select * from graphile_worker.jobs where task_identifier = ${name}`.execute(
    database,
  );
  return rows;
}
