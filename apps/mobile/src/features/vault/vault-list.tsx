import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useAction } from '../../hooks/use-action';
import { useUserServices } from '../../services-context';
import { LoadingState } from '../../ui/loading-state';
import { StaleNotice } from '../../ui/stale-notice';
import { VaultPackRow } from './vault-pack-row';

interface VaultListProps {
  header: ReactNode;
  emptyState: ReactElement;
  bottomInset?: number;
}

/** The packs that pass the vault's filter: first those only on this phone, then the sealed ones. */
export const VaultList = observer(function VaultList({
  header,
  emptyState,
  bottomInset,
}: VaultListProps): ReactNode {
  const { vault, account } = useUserServices();
  const refresh = useAction("Couldn't refresh", () => Promise.all([vault.refresh(), account.refresh()]));
  const packs = [...vault.unsealedRows, ...vault.rows];

  return (
    <FlatList
      testID="vault-list"
      data={packs}
      keyExtractor={(pack) => pack.id}
      renderItem={({ item }) => <VaultPackRow pack={item} />}
      ListHeaderComponent={
        <>
          {header}
          {vault.isStale && <StaleNotice onRefresh={refresh.run} />}
        </>
      }
      ListEmptyComponent={vault.isLoading ? <LoadingState /> : emptyState}
      ListFooterComponent={vault.isLoadingMore ? <LoadingState /> : null}
      refreshing={refresh.isRunning}
      onRefresh={refresh.run}
      onEndReached={() => vault.loadMore()}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomInset }}
    />
  );
});
