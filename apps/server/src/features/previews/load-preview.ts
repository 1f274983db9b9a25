import { buffer } from 'node:stream/consumers';
import { createBoundedQueue } from './bounded-queue';
import { createPreviews, getPreviewKey, type PreviewDependencies, type PreviewSize } from './create-previews';

const previewQueue = createBoundedQueue({ name: 'preview', concurrency: 2, maxWaitingCount: 128 });

/** The stored JPEG, rendered now if the preview job has not reached it. The caller has checked access. */
export async function loadPreview(
  dependencies: PreviewDependencies,
  packId: string,
  index: number,
  size: PreviewSize,
): Promise<Buffer | null> {
  async function readStoredPreview(): Promise<Buffer | null> {
    const body = await dependencies.storage.read(getPreviewKey(packId, index, size));
    return body && buffer(body);
  }

  async function renderPreview(): Promise<Buffer | null> {
    // Another request may have stored it while this one waited.
    return (await readStoredPreview()) ?? (await createPreviews(dependencies, packId, index))?.[size] ?? null;
  }

  return (await readStoredPreview()) ?? previewQueue.run(renderPreview);
}
