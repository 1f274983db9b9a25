import { useFocusRefresh } from '../../hooks/use-focus-refresh';
import { useUserServices } from '../../services-context';
import type { PackDetailStore } from './pack-detail-store';

/** The pack's store, refreshed whenever the screen gains focus: its signed URLs expire. */
export function usePackDetail(packId: string): PackDetailStore {
  const store = useUserServices().getPackDetail(packId);
  useFocusRefresh(store.refresh);
  return store;
}
