import path from 'node:path';
import { Readable } from 'node:stream';
import { getMediaPath } from '@photo-proof/protocol';
import { create as createContentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';
import { ApiError } from '../../http/api-error';
import type { ByteRange, Storage } from '../../ports/storage';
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
  storage: Storage,
  capture: GrantedCapture,
  isDownload: boolean,
): Promise<FastifyReply> {
  const key = getOriginalKey(capture.packId, capture);
  const size = await storage.getSize(key);
  if (size === null) throw createMissingFileError(capture.index);

  const range = selectRange(reply.request.headers.range, size);
  const body = reply.request.method === 'HEAD' ? Readable.from([]) : await storage.read(key, range);
  if (!body) throw createMissingFileError(capture.index);

  if (range) reply.status(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`);
  const fileName = path.basename(getMediaPath(capture));
  return (
    reply
      .type(capture.mime)
      .header('accept-ranges', 'bytes')
      .header('content-length', range ? range.end - range.start + 1 : size)
      .header(
        'content-disposition',
        createContentDisposition(fileName, { type: isDownload ? 'attachment' : 'inline' }),
      )
      // A proxy that recompressed the image would make an honest pack fail.
      .header('cache-control', 'no-store, no-transform')
      .send(body)
  );
}
