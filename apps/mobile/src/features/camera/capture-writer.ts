import { MAX_FILE_BYTES, VIDEO_DURATION_TOLERANCE_MS } from '@photo-proof/api';
import { encodeCaptureMessage, TEXT_LIMITS } from '@photo-proof/protocol/signing';
import { KeyedQueue } from '../../concurrency/keyed-queue';
import {
  deleteCapture,
  type FileFields,
  insertCapture,
  saveCaption,
  saveSignedFile,
  type StoredCapture,
} from '../../database/captures';
import { AppError, hasErrorCode } from '../../errors/app-error';
import { reportError } from '../../errors/report-error';
import type { FilePath } from '../../ports/files';
import type { Ports } from '../../ports/ports';
import { cleanText } from '../../text/clean-text';
import type { DeviceKeyStore } from '../device-keys/device-key-store';
import type { UnsealedPack } from '../sealing/unsealed-pack';
import type { ImageCache } from '../vault/image-cache';
import { readFileFields } from './read-file-fields';

interface Stores {
  deviceKey: DeviceKeyStore;
  images: ImageCache;
}

/**
 * Stores the captures of one pack. Each is written in three steps: a row with the time and position of the
 * press, then the file, then the hash and signature. So every file has a row from which `completeCaptures`
 * can finish it, wherever the app was killed.
 *
 * The operations on one capture run in order; different captures never wait for each other.
 */
export class CaptureWriter {
  readonly #ports: Ports;
  readonly #stores: Stores;
  readonly #pack: UnsealedPack;
  readonly #queue = new KeyedQueue();

  constructor(ports: Ports, stores: Stores, pack: UnsealedPack) {
    this.#ports = ports;
    this.#stores = stores;
    this.#pack = pack;
  }

  writePhoto(capture: StoredCapture): Promise<void> {
    const { camera, database, files } = this.#ports;
    return this.#write(capture, async () => {
      const [bytes] = await Promise.all([
        camera.takePhoto().catch(rethrowCameraError),
        insertCapture(database, this.#pack.id, capture),
      ]);
      const { sha256, byteCount } = await files.write(this.#pack.getFilePath(capture), bytes);
      return { sha256, bytes: byteCount, duration_ms: null };
    });
  }

  writeVideo(capture: StoredCapture, record: (path: FilePath) => Promise<void>): Promise<void> {
    return this.#write(capture, async () => {
      await insertCapture(this.#ports.database, this.#pack.id, capture);
      await record(this.#pack.getFilePath(capture)).catch(rethrowCameraError);
      return null;
    });
  }

  setCaption(index: number, text: string): Promise<void> {
    return this.#enqueue(index, async () => {
      const caption = cleanText(text, TEXT_LIMITS.caption);
      await saveCaption(this.#ports.database, this.#pack.id, index, caption);
      this.#pack.changeCapture(index, { caption });
    });
  }

  discard(index: number): Promise<void> {
    return this.#enqueue(index, (capture) => this.#erase(capture));
  }

  /** Rejects if an operation in progress fails. */
  async waitUntilIdle(): Promise<void> {
    await this.#queue.waitUntilIdle();
  }

  /** Signs each capture that was interrupted before its signature. */
  async completeCaptures(): Promise<void> {
    await Promise.all(
      this.#pack.captures.map(({ index }) =>
        this.#enqueue(index, async (capture) => {
          if (capture.signedFile) return;
          const file = await readFileFields(this.#ports.files, this.#pack, capture);
          await (file ? this.#sign(capture, file) : this.#erase(capture));
        }),
      ),
    );
  }

  /** `createFile` resolves to null if the file has yet to be hashed. */
  #write(capture: StoredCapture, createFile: () => Promise<FileFields | null>): Promise<void> {
    return this.#enqueue(capture.index, async () => {
      const createdFile = await createFile().catch(async (error: unknown) => {
        await this.#removeFailedCapture(capture);
        throw error;
      });
      const file = createdFile ?? (await readFileFields(this.#ports.files, this.#pack, capture));
      if (file) return this.#sign(capture, file);
      await this.#removeFailedCapture(capture);
      throw new AppError('capture_failed', `capture ${capture.index} is not a playable video`);
    });
  }

  async #sign(capture: StoredCapture, file: FileFields): Promise<void> {
    const { index, shutter } = capture;
    await this.#enforceLimits(capture, file);
    void this.#createThumbnail(capture);
    const signer = await this.#stores.deviceKey.getSigner(capture.deviceKeyId);
    await this.#enforceDeviceKey(capture, signer.id);
    const message = encodeCaptureMessage(this.#pack.id, { ...shutter, index, sha256: file.sha256 });
    const signedFile = { ...file, device_sig: await signer.sign(message) };
    await saveSignedFile(this.#ports.database, this.#pack.id, index, signedFile);
    this.#pack.changeCapture(index, { signedFile });
  }

  /** A file that the server would refuse gets no check mark, so the user can retake it immediately. */
  async #enforceLimits(capture: StoredCapture, { bytes, duration_ms }: FileFields): Promise<void> {
    const maxDurationMs = this.#pack.limits.maxVideoDurationMs + VIDEO_DURATION_TOLERANCE_MS;
    if (bytes <= MAX_FILE_BYTES[capture.kind] && (duration_ms ?? 0) <= maxDurationMs) return;
    await this.#removeFailedCapture(capture);
    throw new AppError(
      'file_too_large',
      `a ${capture.kind} with bytes ${bytes} and duration_ms ${duration_ms} is over the limit`,
    );
  }

  /** Data that outlived its key may come from another phone or an edited backup, so a new key never signs it. */
  async #enforceDeviceKey(capture: StoredCapture, deviceKeyId: string): Promise<void> {
    if (this.#stores.deviceKey.isSameKey(deviceKeyId, capture.deviceKeyId)) return;
    await this.#removeFailedCapture(capture);
    throw new AppError(
      'capture_failed',
      `capture ${capture.index} has device_key_id ${capture.deviceKeyId}, expected ${deviceKeyId}`,
    );
  }

  async #createThumbnail(capture: StoredCapture): Promise<void> {
    if (this.#pack.getThumbnailUri(capture.index)) return;
    const path = this.#pack.getThumbnailPath(capture.index);
    try {
      await this.#ports.files.createThumbnail(this.#pack.getFilePath(capture), path);
      this.#stores.images.addFile(path);
    } catch (error) {
      reportError(this.#ports, 'create_thumbnail', error);
    }
  }

  /** Removes a failed capture from the pack, even if its row cannot be deleted now. */
  async #removeFailedCapture(capture: StoredCapture): Promise<void> {
    this.#pack.removeCapture(capture.index);
    await this.#erase(capture).catch((error: unknown) => reportError(this.#ports, 'erase_capture', error));
  }

  async #erase(capture: StoredCapture): Promise<void> {
    await deleteCapture(this.#ports.database, this.#pack.id, capture.index);
    this.#pack.removeCapture(capture.index);
    await this.#ports.files.delete(this.#pack.getFilePath(capture));
    await this.#stores.images.delete(this.#pack.getThumbnailPath(capture.index));
  }

  /** An operation on a capture that has been removed is skipped. */
  #enqueue(index: number, operate: (capture: StoredCapture) => Promise<void>): Promise<void> {
    return this.#queue.enqueue(index, async () => {
      const capture = this.#pack.findCapture(index);
      if (capture) await operate(capture);
    });
  }
}

function rethrowCameraError(error: unknown): never {
  if (hasErrorCode(error, 'storage_full')) throw error;
  throw new AppError('capture_failed', 'the camera produced no file', { cause: error });
}
