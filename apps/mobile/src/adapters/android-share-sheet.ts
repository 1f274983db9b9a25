import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { nativeFiles } from '../../modules/photo-proof';
import type { ShareSheet } from '../ports/share-sheet';
import { getAbsolutePath, getFileUri } from './file-locations';
import { getNativeErrorCode } from './get-native-error-code';
import { rethrowStorageError } from './rethrow-storage-error';

export function createAndroidShareSheet(): ShareSheet {
  return {
    async shareText(text) {
      await Share.share({ message: text });
    },
    shareFile: (path, mimeType) => shareAsync(getFileUri(path), { mimeType }),
    async saveCopies(directoryName, files) {
      const directory = (await pickDirectory())?.createDirectory(directoryName);
      if (!directory) return false;
      for (const { path, fileName } of files) {
        const document = directory.createFile(fileName, new File(getFileUri(path)).type);
        await nativeFiles.copyToDocument(getAbsolutePath(path), document.uri).catch(rethrowStorageError);
      }
      return true;
    },
  };
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (getNativeErrorCode(error) === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  }
}
