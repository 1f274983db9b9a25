import { listDeviceKeys } from '../../database/device-keys';
import { deleteUser, listUsers } from '../../database/users';
import { reportError } from '../../errors/report-error';
import type { Ports } from '../../ports/ports';
import { getKeyAlias } from '../device-keys/key-alias';
import { getNextGeneration } from '../device-keys/key-registration';
import { getUserDirectory } from './user-directory';

/** Removes the files, keys and rows of deleted accounts. The row goes last, so the next start resumes a wipe. */
export async function wipeDeletedUsers(ports: Ports): Promise<void> {
  const { database, files } = ports;
  try {
    for (const { id } of await listUsers(database, 'deleted')) {
      await files.delete(getUserDirectory('durable', id));
      await files.delete(getUserDirectory('cache', id));
      await deleteKeys(ports, id);
      await deleteUser(database, id);
    }
  } catch (error) {
    reportError(ports, 'wipe_user', error);
  }
}

async function deleteKeys({ database, keyStore }: Ports, userId: string): Promise<void> {
  // The next generation has a key if its registration failed.
  const nextGeneration = getNextGeneration(await listDeviceKeys(database, userId));
  for (let generation = 0; generation <= nextGeneration; generation++) {
    await keyStore.deleteKey(getKeyAlias('device', userId, generation));
    await keyStore.deleteKey(getKeyAlias('biometric', userId, generation));
  }
}
