import { noContentSchema, parseResponse, type RawResponse } from '../../api/parse-response';
import { subscribeToAbort, throwIfAborted } from '../../concurrency/abort-signals';
import { AppError } from '../../errors/app-error';
import type { Files, UploadRequest } from '../../ports/files';

/** A slow upload may take any time; one that sends nothing for this long is aborted. */
const STALL_TIMEOUT_MS = 60_000;

/** One attempt to PUT a file. Rejects with an `AppError`. */
export async function uploadFile(files: Files, request: UploadRequest): Promise<void> {
  throwIfAborted(request.signal);
  if (!(await files.exists(request.path)))
    throw new AppError('file_missing', `${request.path} does not exist`);
  parseResponse(await sendUntilStalled(files, request), noContentSchema);
}

async function sendUntilStalled(files: Files, request: UploadRequest): Promise<RawResponse> {
  const abortController = new AbortController();
  const abort = (): void => abortController.abort();
  const unsubscribe = subscribeToAbort(request.signal, abort);
  let stallTimer = setTimeout(abort, STALL_TIMEOUT_MS);
  try {
    return await files.upload({
      ...request,
      signal: abortController.signal,
      onProgress(sentByteCount) {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abort, STALL_TIMEOUT_MS);
        request.onProgress(sentByteCount);
      },
    });
  } catch (error) {
    throw new AppError('network_error', `the upload of ${request.path} got no response`, { cause: error });
  } finally {
    clearTimeout(stallTimer);
    unsubscribe();
  }
}
