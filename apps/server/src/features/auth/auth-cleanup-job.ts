import type { Job } from '../../jobs/job';

/** Every read checks the expiry itself; this job only frees the rows. */
export const authCleanupJob: Job = {
  name: 'delete_expired_auth_rows',
  schedule: '*/10 * * * *',
  async run({ database, clock }) {
    const now = clock.now();
    await database.deleteFrom('email_codes').where('expires_at', '<=', now).execute();
    await database.deleteFrom('sessions').where('expires_at', '<=', now).execute();

    // A sign-in locks several counters, so waiting for one of them could deadlock.
    const expiredKeys = database
      .selectFrom('rate_limits')
      .select('key')
      .where('expires_at', '<=', now)
      .forUpdate()
      .skipLocked();
    await database.deleteFrom('rate_limits').where('key', 'in', expiredKeys).execute();
  },
};
