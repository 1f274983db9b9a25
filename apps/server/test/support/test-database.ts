import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  getDevelopmentDatabaseUrl,
  replaceDatabaseName,
  runMaintenanceStatement,
} from '../../dev/local-database';
import { loadEnvironment } from '../../src/settings/load-environment';

/** Names a temporary database on the server of `DATABASE_URL`, without creating it. */
export function reserveTestDatabase() {
  const name = `photo_proof_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(getDevelopmentDatabaseUrl(loadEnvironment()), name);
  return {
    name,
    url,
    drop: () => runMaintenanceStatement(url, `drop database if exists ${name} with (force)`),
  };
}

export async function createTestDatabase() {
  const database = reserveTestDatabase();
  await createDatabaseIfMissing(database.url);
  return database;
}
