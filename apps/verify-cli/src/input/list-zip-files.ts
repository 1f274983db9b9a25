import { fstatSync, openSync, readSync } from 'node:fs';
import { Reader, readZipEntries } from '@photo-proof/protocol/bundle';
import type { InputFile } from './input-file';

/** Keeps the zip open until the process exits. */
class DiskReader extends Reader<string> {
  private readonly descriptor: number;

  constructor(filePath: string) {
    super();
    this.descriptor = openSync(filePath, 'r');
    this.size = fstatSync(this.descriptor).size;
  }

  override readUint8Array(offset: number, length: number): Uint8Array {
    // A corrupt header can ask for any length.
    const buffer = new Uint8Array(Math.max(0, Math.min(length, this.size - offset)));
    return buffer.subarray(0, readSync(this.descriptor, buffer, { position: offset }));
  }
}

export async function listZipFiles(zipPath: string): Promise<InputFile[]> {
  const entries = await readZipEntries(new DiskReader(zipPath));
  return entries.map((entry) => ({
    ...entry,
    range:
      entry.storedOffset === null
        ? null
        : { filePath: zipPath, offset: entry.storedOffset, length: entry.bytes },
  }));
}
