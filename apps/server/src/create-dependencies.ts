import { connectDatabase } from './database/database';
import { migrateDatabase } from './database/migrate-database';
import type { Dependencies, ServerOptions } from './dependencies';
import { loadSealKey } from './features/trust/seal-key';
import { publishTrustEntries } from './features/trust/trust-document';
import { migrateJobQueue } from './jobs/worker';
import { StartupError } from './startup-error';

/** Checks the storage, connects to the database and brings it up to date. The caller closes the database. */
export async function createDependencies(options: ServerOptions): Promise<Dependencies> {
  const { settings, logger, storage } = options;
  await storage.checkHealth().catch((error: Error) => {
    throw new StartupError(
      `Cannot write to the storage: ${error.message}.\nCheck STORAGE_DIRECTORY or the S3 settings.`,
    );
  });

  const database = await connectDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, logger);
  const dependencies = { ...options, database, sealKey: loadSealKey(settings.SEAL_PRIVATE_KEY) };
  try {
    await migrateDatabase(database);
    await migrateJobQueue(dependencies);
    await publishTrustEntries(dependencies);
  } catch (error) {
    await database.destroy();
    throw error;
  }
  return dependencies;
}
