import { deleteUser, listUsers } from '../../database/users';
import { reportError } from '../../errors/report-error';
import type { Ports } from '../../ports/ports';
import { getKeyAlias } from '../device-keys/key-alias';
import { getUserDirectory } from './user-directory';

/** Removes the files, keys and rows of deleted accounts. The row goes last, so the next start resumes a wipe. */
export async function wipeDeletedUsers(ports: Ports): Promise<void> {
  const { database, files, keyStore } = ports;
  try {
    for (const { id } of await listUsers(database, 'deleted')) {
      await files.delete(getUserDirectory('durable', id));
      await files.delete(getUserDirectory('cache', id));
      await keyStore.deleteKey(getKeyAlias('device', id));
      await keyStore.deleteKey(getKeyAlias('biometric', id));
      await deleteUser(database, id);
    }
  } catch (error) {
    reportError(ports, 'wipe_user', error);
  }
}
