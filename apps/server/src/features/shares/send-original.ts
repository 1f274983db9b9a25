import path from 'node:path';
import { getMediaPath } from '@photo-proof/protocol';
import { create as createContentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { sendChunks } from '../../http/send-chunks';
import type { ByteRange } from '../../ports/storage';
import { getOriginalKey } from '../files/storage-keys';
import type { GrantedCapture } from './get-granted-capture';

const RANGE_UNSATISFIABLE = -1;

/** A malformed header and a request for several ranges get the whole file, as RFC 9110 allows. */
function selectRange(rangeHeader: string | undefined, size: number): ByteRange | undefined {
  if (!rangeHeader?.startsWith('bytes=')) return undefined;
  const ranges = parseRange(size, rangeHeader, { combine: true });
  if (ranges === RANGE_UNSATISFIABLE) {
    throw new ApiError('range_not_satisfiable', `range: the file has ${size} bytes`, {
      'content-range': `bytes */${size}`,
    });
  }
  return Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
}

function createMissingFileError(index: number): ApiError {
  return new ApiError('capture_not_found', `the file with index ${index} is missing from the storage`);
}

/** Sends the stored bytes as they are, even if damaged: the recipient's verifier judges them. */
export async function sendOriginal(
  reply: FastifyReply,
  { storage, logger }: Pick<Dependencies, 'storage' | 'logger'>,
  capture: GrantedCapture,
  isDownload: boolean,
): Promise<void> {
  const key = getOriginalKey(capture.packId, capture);
  const size = await storage.getSize(key);
  if (size === null) throw createMissingFileError(capture.index);

  const range = selectRange(reply.request.headers.range, size);
  const chunks = reply.request.method === 'HEAD' ? [] : await storage.readChunks(key, range);
  if (!chunks) throw createMissingFileError(capture.index);

  if (range) reply.status(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`);
  const fileName = path.basename(getMediaPath(capture));
  reply.headers({
    'accept-ranges': 'bytes',
    // A proxy that recompressed the image would make an honest pack fail.
    'cache-control': 'no-store, no-transform',
    'content-disposition': createContentDisposition(fileName, { type: isDownload ? 'attachment' : 'inline' }),
    'content-length': range ? range.end - range.start + 1 : size,
    'content-type': capture.mime,
  });
  await sendChunks(reply, chunks, logger);
}
