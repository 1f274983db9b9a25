import { closeSync, openSync, readSync, statSync } from 'node:fs';
import { CHUNK_BYTES, type InputFile } from './input-file';

// Reads are synchronous, so one buffer serves every file.
const buffer = new Uint8Array(CHUNK_BYTES);

export function createDiskFile(filePath: string, bundlePath: string = filePath): InputFile {
  const { size } = statSync(filePath);
  return {
    path: bundlePath,
    bytes: size,
    read: (onChunk) => readChunks(filePath, onChunk),
    range: { filePath, offset: 0, length: size },
  };
}

function readChunks(filePath: string, onChunk: (chunk: Uint8Array) => void): void {
  const descriptor = openSync(filePath, 'r');
  try {
    let byteCount;
    while ((byteCount = readSync(descriptor, buffer)) > 0) onChunk(buffer.subarray(0, byteCount));
  } finally {
    closeSync(descriptor);
  }
}
