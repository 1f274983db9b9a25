import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { StartupError } from '../startup-error';
import type { AccountTables, UsersTable } from './account-tables';
import type { BillingTables, UserPlanColumns } from './billing-tables';
import type { PackTables } from './pack-tables';

export interface Tables extends AccountTables, PackTables, BillingTables {
  users: UsersTable & UserPlanColumns;
  job_heartbeats: { job_id: string; recorded_at: Date };
}

/** A connection pool or a transaction. */
export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 20_000;
/** Without it, a process that froze or lost its network would hold an account's lock for hours. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

export function createPool(databaseUrl: string, size: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  // pg emits a lost connection on the pool while it is idle and on the client while it is in use.
  // Either event ends the process unless it has a listener.
  const logConnectionError = (err: Error): void => logger.warn({ err }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function toConnectionError(error: unknown): StartupError {
  const { message, code } = error as NodeJS.ErrnoException;
  return new StartupError(
    `Cannot connect to PostgreSQL: ${message || code}.\n` +
      'Start PostgreSQL, or set DATABASE_URL to postgres://user:password@host:5432/database.',
  );
}

export async function connectDatabase(
  databaseUrl: string,
  poolSize: number,
  logger: Logger,
): Promise<Database> {
  const pool = createPool(databaseUrl, poolSize, logger);
  try {
    await pool.query('select 1');
  } catch (error) {
    throw toConnectionError(error);
  }
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}
