import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { nativeFiles } from '../../modules/photo-proof';
import type { FilePath, Files } from '../ports/files';
import { getAbsolutePath, getFileUri } from './file-locations';
import { keepScreenOn } from './keep-screen-on';
import { rethrowStorageError } from './rethrow-storage-error';

export function createAndroidFiles(): Files {
  return {
    write: (path, bytes) => nativeFiles.write(getAbsolutePath(path), bytes).catch(rethrowStorageError),
    syncAndHash: (path) => nativeFiles.syncAndHash(getAbsolutePath(path)).catch(rethrowStorageError),
    getVideoDurationMs: (path) => nativeFiles.getVideoDurationMs(getAbsolutePath(path)),
    createThumbnail: (sourcePath, targetPath) =>
      nativeFiles
        .createThumbnail(getAbsolutePath(sourcePath), getAbsolutePath(targetPath))
        .catch(rethrowStorageError),
    exists: async (path) => findEntry(path) !== undefined,
    async list(path) {
      const directory = new Directory(getFileUri(path));
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    delete: async (path) => findEntry(path)?.delete(),
    getFreeByteCount: () => Paths.availableDiskSpace,
    getUri: getFileUri,
    upload: ({ path, url, contentType, onProgress, signal }) =>
      keepScreenOn(
        new File(getFileUri(path)).upload(url, {
          httpMethod: 'PUT',
          headers: { 'Content-Type': contentType },
          onProgress: ({ bytesSent }) => onProgress(bytesSent),
          signal,
        }),
      ),
    download: (url, path) => downloadAtomically(url, path).catch(rethrowStorageError),
  };
}

function findEntry(path: FilePath): File | Directory | undefined {
  const uri = getFileUri(path);
  return [new File(uri), new Directory(uri)].find((entry) => entry.exists);
}

async function downloadAtomically(url: string, path: FilePath): Promise<void> {
  const target = new File(getFileUri(path));
  const temporaryPath: FilePath = `${path}.${randomUUID()}.tmp`;
  const temporaryFile = new File(getFileUri(temporaryPath));
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  // A task has a read timeout of 60 s. `File.downloadFileAsync` has 10 s, less than a large PDF takes to render.
  const task = File.createDownloadTask(url, temporaryFile);
  try {
    await task.downloadAsync();
    await temporaryFile.move(target, { overwrite: true });
  } finally {
    task.release();
    findEntry(temporaryPath)?.delete();
  }
}
