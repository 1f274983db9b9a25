import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { formatDate } from '../../ui/format-dates';
import { Header } from '../../ui/header';
import { RequestState } from '../../ui/request-state';
import { ScrollScreen } from '../../ui/scroll-screen';
import type { PackDetailStore } from './pack-detail-store';
import { usePackDeletion } from './use-pack-deletion';

const TITLE = 'This pack is no longer available';

/** Pack Detail for a pack that is loading, unreachable, expired or deleted. */
export const MissingPack = observer(function MissingPack({ store }: { store: PackDetailStore }): ReactNode {
  const deletePack = usePackDeletion(store);
  const { status, detail } = store;
  return (
    <ScrollScreen header={<Header title="Pack" />}>
      {(status === 'loading' || status === 'unavailable') && (
        <RequestState
          failureTitle="Can't load this pack"
          errorCode={status === 'loading' ? null : 'network_error'}
          onRetry={store.refresh}
        />
      )}
      {status === 'not_found' && <EmptyState icon="trash" title={TITLE} message="It has been deleted." />}
      {status === 'ready' && detail && (
        <EmptyState
          icon="clock"
          title={TITLE}
          message={`It expired on ${formatDate(detail.available_until)}, and its photos and links were erased. A copy that was downloaded earlier can still be checked.`}
        >
          <Button
            variant="secondary"
            label="Remove from Vault"
            isBusy={deletePack.isRunning}
            onPress={deletePack.run}
          />
        </EmptyState>
      )}
    </ScrollScreen>
  );
});
