import { existsSync } from 'node:fs';
import pg from 'pg';
import { addDefaultUser } from '../src/database/add-default-user';
import { toConnectionError } from '../src/database/database';
import type { Environment } from '../src/settings/parse-settings';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const UNKNOWN_DATABASE = '3D000';

/**
 * `DATABASE_URL`, or the local server as the current user. Like psql, it prefers the Unix socket, on which a
 * default installation asks for no password.
 */
export function getDevelopmentDatabaseUrl(environment: Environment): string {
  if (environment.DATABASE_URL) return addDefaultUser(environment.DATABASE_URL);
  const socketName = `.s.PGSQL.${environment.PGPORT ?? 5432}`;
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) => existsSync(`${directory}/${socketName}`));
  const host = environment.PGHOST ?? socketDirectory ?? 'localhost';
  return addDefaultUser(`postgres:///photo_proof_dev?${new URLSearchParams({ host })}`);
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Runs `statement` in the `postgres` database of the same server. */
export async function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  try {
    await runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
  } catch (error) {
    throw toConnectionError(error);
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select 1');
  } catch (error) {
    if ((error as pg.DatabaseError).code !== UNKNOWN_DATABASE) throw toConnectionError(error);
    const name = pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
    await runMaintenanceStatement(databaseUrl, `create database ${name} template template0 encoding 'UTF8'`);
  }
}
