import type { PassThrough, Readable } from 'node:stream';
import { ZipFile } from 'yazl';
import { createBusyError } from '../previews/bounded-queue';
import type { Download } from './download';

/** Each download holds an open file and a few chunks of it, for as long as its client takes. */
const MAX_OPEN_ZIP_COUNT = 100;

let openZipCount = 0;

export type ZipEntry =
  { path: string; content: Buffer } | { path: string; byteCount: number; open(): Promise<Readable> };

/** Streams a zip of stored entries. It opens one entry at a time, and closes it when the body is destroyed. */
export async function streamZip(entries: ZipEntry[], modifiedAt: Date): Promise<Omit<Download, 'fileName'>> {
  if (openZipCount >= MAX_OPEN_ZIP_COUNT) throw createBusyError('too many zips are being downloaded');
  const zipFile = new ZipFile();
  const body = zipFile.outputStream as PassThrough;
  let currentSource: Readable | undefined;
  const abort = (error: Error): void => void body.destroy(error);
  zipFile.on('error', abort);
  body.on('close', () => currentSource?.destroy());

  const options = { compress: false, mtime: modifiedAt };
  for (const entry of entries) {
    if ('content' in entry) {
      zipFile.addBuffer(entry.content, entry.path, options);
      continue;
    }
    zipFile.addReadStreamLazy(entry.path, { ...options, size: entry.byteCount }, (onOpened) => {
      entry
        .open()
        .then((source) => {
          currentSource = source.on('error', abort);
          if (body.destroyed) source.destroy();
          else onOpened(null, source);
        })
        .catch(abort);
    });
  }

  openZipCount++;
  body.on('close', () => openZipCount--);
  return new Promise((resolve) => {
    // yazl passes the total size, which is known because nothing is compressed; its types omit the parameter.
    zipFile.end(undefined, (byteCount?: number) => resolve({ body, byteCount: byteCount! }));
  });
}
