import { sql } from 'kysely';
import { vi } from 'vitest';
import { listLockWaiters } from '../support/database-activity';

/** Makes every commit that changed one of these tables wait while `overlapTransactions` holds its lock. */
export async function installCommitBarrier(database) {
  await sql`
    create function wait_at_commit() returns trigger language plpgsql as
    $$ begin perform pg_advisory_xact_lock_shared(1); return null; end $$
  `.execute(database);
  for (const table of ['users', 'packs', 'captures', 'checkouts']) {
    await sql`
      create constraint trigger wait_at_commit after update or delete on ${sql.table(table)}
      initially deferred for each row execute function wait_at_commit()
    `.execute(database);
  }
}

/**
 * Holds `first` just before its commit, with all its locks, until `second` has run as far as it can.
 * Returns both results.
 */
export async function overlapTransactions(database, first, second) {
  const waitUntil = (condition) => vi.waitUntil(condition, { timeout: 30_000, interval: 10 });
  const countWaiters = async () => (await listLockWaiters(database)).length;

  const results = await database.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(1)`.execute(transaction);
    const firstResult = first();
    await waitUntil(async () => (await countWaiters()) === 1);

    let hasSecondFinished = false;
    const secondResult = second().finally(() => (hasSecondFinished = true));
    await waitUntil(async () => hasSecondFinished || (await countWaiters()) === 2);
    return [firstResult, secondResult];
  });
  return Promise.all(results);
}
