import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from './database';
import { ACCOUNTS_MIGRATION } from './migrations/001-accounts';
import { PACKS_MIGRATION } from './migrations/002-packs';
import { BILLING_MIGRATION } from './migrations/003-billing';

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
};

/** Runs in one transaction under an advisory lock, so several processes may start at once. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({ db: database, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error('database migration failed', { cause: error });
}
