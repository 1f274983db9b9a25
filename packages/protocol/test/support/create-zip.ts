import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js/lib/zip-core-custom.js';

/** `files` maps paths to contents. Entries are stored unless `level` is given. */
export async function createZip(files, options = {}) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { level: 0, useWebWorkers: false, ...options });
  for (const [path, content] of Object.entries(files)) {
    await writer.add(path, new Uint8ArrayReader(new Uint8Array(Buffer.from(content))));
  }
  return Buffer.from(await writer.close());
}

/** Edits a zip as no zip writer would. */
export function replaceInZip(zip, pattern, replacement) {
  return Buffer.from(zip.toString('latin1').replace(pattern, replacement), 'latin1');
}
