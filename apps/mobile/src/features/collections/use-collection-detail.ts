import type { CollectionDetail } from '@photo-proof/api';
import { useCallback } from 'react';
import { useRemoteValue, type RemoteValue } from '../../hooks/use-remote-value';
import { useUserServices } from '../../services-context';

export function useCollectionDetail(collectionId: string): RemoteValue<CollectionDetail> {
  const { collections } = useUserServices();
  return useRemoteValue(useCallback(() => collections.loadDetail(collectionId), [collections, collectionId]));
}
