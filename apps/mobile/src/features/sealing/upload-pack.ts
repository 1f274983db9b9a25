import type { CaptureRecord, Submission } from '@photo-proof/protocol/signing';
import pLimit from 'p-limit';
import { waitForDelay } from '../../concurrency/abort-signals';
import { AppError, hasErrorCode } from '../../errors/app-error';
import type { UserContext } from '../session/user-context';
import type { UnsealedPack } from './unsealed-pack';
import { uploadFile } from './upload-file';

const MAX_PARALLEL_UPLOADS = 3;
const RETRY_DELAYS_MS = [500, 2000, 5000];

interface PackUpload {
  pack: UnsealedPack;
  submission: Submission;
  signal: AbortSignal;
  onProgress: (sentBytes: number) => void;
}

/**
 * Sends the submission and the files that the server lacks. Each retry asks the server again, which renews
 * the URLs and skips a file whose response was lost.
 */
export async function uploadPack(context: UserContext, upload: PackUpload): Promise<void> {
  for (let retryCount = 0; ; retryCount++) {
    const errors = await uploadMissingFiles(context, upload);
    const error = errors.find(({ isTransient }) => !isTransient) ?? errors[0];
    if (!error) return;
    const delayMs = RETRY_DELAYS_MS[retryCount];
    const isRetryable =
      error.isTransient && !upload.signal.aborted && (await context.ports.network.isOnline());
    if (!isRetryable || delayMs === undefined) throw error;
    if (!hasErrorCode(error, 'url_expired')) await waitForDelay(delayMs, upload.signal);
  }
}

/** Resolves to the errors of the files that failed. One failure does not stop the other files. */
async function uploadMissingFiles(
  { api, ports }: UserContext,
  { pack, submission, signal, onProgress }: PackUpload,
): Promise<AppError[]> {
  const { uploads } = await api.submitPack(submission);
  const urlByIndex = new Map(uploads.map(({ index, url }) => [index, url]));
  const sentBytesByIndex = new Map(
    submission.captures.map(({ index, bytes }) => [index, urlByIndex.has(index) ? 0 : bytes]),
  );
  const errors: AppError[] = [];

  function reportProgress(): void {
    onProgress([...sentBytesByIndex.values()].reduce((sum, sentBytes) => sum + sentBytes, 0));
  }

  async function uploadCapture(record: CaptureRecord): Promise<void> {
    const url = urlByIndex.get(record.index);
    if (!url) return;
    const setSentBytes = (sentBytes: number): void => {
      sentBytesByIndex.set(record.index, sentBytes);
      reportProgress();
    };
    try {
      const path = pack.getFilePath(record);
      await uploadFile(ports.files, {
        path,
        url,
        contentType: record.mime,
        signal,
        onProgress: setSentBytes,
      });
      setSentBytes(record.bytes);
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      setSentBytes(0);
      error.captureIndex = record.index;
      errors.push(error);
    }
  }

  reportProgress();
  await pLimit(MAX_PARALLEL_UPLOADS).map(submission.captures, uploadCapture);
  return errors;
}
