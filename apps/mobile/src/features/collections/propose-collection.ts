import type { Clock } from '../../ports/clock';
import { formatDateTime } from '../../ui/format-dates';
import type { CollectionChoice } from './collection-store';

/** A new collection for a job that exceeds one pack's limits. The user can rename it later. */
export function proposeCollection(packTitle: string | null, clock: Clock): CollectionChoice {
  return { id: null, name: packTitle ?? `Job of ${formatDateTime(clock.getWallTimeMs())}` };
}
