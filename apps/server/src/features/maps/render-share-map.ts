import { createBoundedQueue } from '../previews/bounded-queue';
import type { Share } from '../shares/share';
import type { MapDependencies } from './render-map';

const mapQueue = createBoundedQueue({ name: 'map', concurrency: 1, maxWaitingCount: 64 });

/** A 1200 x 720 PNG of every position that the share shows. Null if it shows none. */
export async function renderShareMap(dependencies: MapDependencies, share: Share): Promise<Buffer | null> {
  // Imported on first use, to keep the font and tile libraries out of the server's start-up.
  const { renderMap } = await import('./render-map');
  return mapQueue.run(() => renderMap(dependencies, share));
}
