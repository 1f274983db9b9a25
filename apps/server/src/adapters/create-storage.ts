import type { Storage } from '../ports/storage';
import type { StorageSettings } from '../settings/storage-settings';
import { createDiskStorage } from './disk-storage';

export async function createStorage(settings: StorageSettings): Promise<Storage> {
  if (settings.STORAGE !== 's3') return createDiskStorage(settings.STORAGE_DIRECTORY);

  // Loaded on demand, since the AWS SDK is slow to import.
  const { createS3Storage } = await import('./s3-storage');
  return createS3Storage({
    bucket: settings.S3_BUCKET,
    region: settings.S3_REGION,
    endpoint: settings.S3_ENDPOINT,
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
  });
}
