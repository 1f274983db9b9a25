import { createHash } from 'node:crypto';
import { finished, Transform, type Readable } from 'node:stream';
import type { FileDigest } from '@photo-proof/protocol';
import { ApiError } from '../../http/api-error';

export function createLengthError(actual: number | string, expectedBytes: number): ApiError {
  return new ApiError(
    'length_mismatch',
    `body: has ${actual} bytes, the capture record says ${expectedBytes}`,
  );
}

/** Passes `body` through while hashing it, and fails unless it has exactly the expected length and hash. */
export function createCheckedStream(body: Readable, expected: FileDigest): Readable {
  const hash = createHash('sha256');
  let byteCount = 0;

  const checkedStream = new Transform({
    transform(chunk: Buffer, _encoding, callback) {
      byteCount += chunk.length;
      if (byteCount > expected.bytes)
        return callback(createLengthError(`at least ${byteCount}`, expected.bytes));
      hash.update(chunk);
      callback(null, chunk);
    },
    flush(callback) {
      if (byteCount < expected.bytes) return callback(createLengthError(byteCount, expected.bytes));
      const sha256 = hash.digest('hex');
      if (sha256 === expected.sha256) return callback();
      callback(
        new ApiError(
          'hash_mismatch',
          `body: has sha256 ${sha256}, the capture record says ${expected.sha256}`,
        ),
      );
    },
  });

  // The stream may fail before the storage starts to read it; the reader then finds it in the failed state.
  checkedStream.on('error', () => body.resume());
  // `pipeline` would destroy the request, and with it the socket on which the error is to be sent.
  finished(body, (error) => {
    if (error) checkedStream.destroy(createLengthError(byteCount, expected.bytes));
  });
  return body.pipe(checkedStream);
}
