import { Migrator, sql, type Migration } from 'kysely';
import { StartupError } from '../startup-error';
import type { Database } from './database';
import { ACCOUNTS_MIGRATION } from './migrations/001-accounts';
import { PACKS_MIGRATION } from './migrations/002-packs';
import { BILLING_MIGRATION } from './migrations/003-billing';
import { JOB_HEARTBEATS_MIGRATION } from './migrations/004-job-heartbeats';

function toMigration(statements: string): Migration {
  return {
    async up(database) {
      await sql.raw(statements).execute(database);
    },
  };
}

/** Append only: a released migration never changes. */
const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': toMigration(ACCOUNTS_MIGRATION),
  '002-packs': toMigration(PACKS_MIGRATION),
  '003-billing': toMigration(BILLING_MIGRATION),
  '004-job-heartbeats': toMigration(JOB_HEARTBEATS_MIGRATION),
};

/** Runs in one transaction under an advisory lock, so several processes may start at once. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({ db: database, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  throw new StartupError(
    `Cannot migrate the database: ${(error as Error).message}.\n` +
      "Check that DATABASE_URL's user owns the database, and that no newer release has migrated it.",
  );
}
