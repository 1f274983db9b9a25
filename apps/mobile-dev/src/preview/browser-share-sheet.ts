import type { FileCopy, ShareSheet } from '@photo-proof/mobile/src/ports/share-sheet';
import { readFakeFile } from '../fakes/fake-files';
import type { FakePhone } from '../fakes/fake-phone';

/** Shows shared text in a prompt from which it can be copied, and downloads shared files. */
export function createBrowserShareSheet(phone: FakePhone): ShareSheet {
  function downloadFile({ path, fileName }: FileCopy): void {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([readFakeFile(phone, path)]));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  }

  return {
    shareText: async (text) => void window.prompt('A phone opens its share sheet with this text:', text),
    shareFile: async (path) => downloadFile({ path, fileName: path.slice(path.lastIndexOf('/') + 1) }),
    async saveCopies(_directoryName, files) {
      files.forEach(downloadFile);
      return true;
    },
  };
}
