import { reportError } from '../../errors/report-error';
import type { FilePath } from '../../ports/files';
import type { Ports } from '../../ports/ports';
import type { FileCopy } from '../../ports/share-sheet';
import { listCaptureRecords } from './list-capture-records';
import type { UnsealedPack } from './unsealed-pack';

const RECORDS_FILE_NAME = 'captures.json';

/** Copies the originals and their signed records to a directory that the user picks. False if cancelled. */
export async function savePackCopy(ports: Ports, pack: UnsealedPack): Promise<boolean> {
  const { files, shareSheet } = ports;
  const recordsPath: FilePath = `${pack.directory}/${RECORDS_FILE_NAME}`;
  const records = {
    pack_id: pack.id,
    title: pack.title,
    note: pack.note,
    captures: listCaptureRecords(pack),
  };
  // On a full disk the originals are still worth copying.
  await files
    .write(recordsPath, new TextEncoder().encode(JSON.stringify(records, null, 2)))
    .catch((error: unknown) => reportError(ports, 'save_copy', error));

  const copies: FileCopy[] = [];
  for (const path of [...pack.captures.map((capture) => pack.getFilePath(capture)), recordsPath]) {
    if (await files.exists(path)) copies.push({ path, fileName: path.slice(path.lastIndexOf('/') + 1) });
  }
  return shareSheet.saveCopies(
    `photo-proof-${pack.capturedStart.slice(0, 10)}-${pack.id.slice(0, 8)}`,
    copies,
  );
}
