import { createBoundedQueue } from './bounded-queue';
import { createPreviews } from './create-previews';
import {
  readStoredPreview,
  type PreviewDependencies,
  type PreviewSize,
  type SealedPhoto,
} from './stored-previews';

const previewQueue = createBoundedQueue({ name: 'preview', concurrency: 2, maxWaitingCount: 128 });

/** The stored JPEG, rendered now if the preview job has not reached it. The caller has checked access. */
export async function loadPreview(
  dependencies: PreviewDependencies,
  photo: SealedPhoto,
  size: PreviewSize,
): Promise<Buffer | null> {
  async function renderPreview(): Promise<Buffer | null> {
    // Another request may have stored it while this one waited.
    const storedPreview = await readStoredPreview(dependencies, photo, size);
    return storedPreview ?? (await createPreviews(dependencies, photo.packId, photo.index))?.[size] ?? null;
  }

  return (await readStoredPreview(dependencies, photo, size)) ?? previewQueue.run(renderPreview);
}
