import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useServices, useUserServices } from '../../services-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Footer } from '../../ui/footer';
import { RequestState } from '../../ui/request-state';
import { Screen } from '../../ui/screen';
import { PackLimitBanner, usePackLimitGuard } from '../plan/pack-limit';
import { ExpiredSessionBanner } from '../session/expired-session-banner';
import { VaultHeader } from './vault-header';
import { VaultList } from './vault-list';

export const VaultScreen = observer(function VaultScreen({ navigation }: ScreenProps<'Vault'>): ReactNode {
  const { vault, account } = useUserServices();
  const { notifications } = useServices().ports;
  const guardPackLimit = usePackLimitGuard();
  const isKnownEmpty = !vault.isStale || account.details?.packs_used === 0;

  // An expiry alert has its pack's id. The Vault is at the bottom of the stack, so it is always mounted.
  useEffect(
    () => notifications.subscribeToPresses((packId) => navigation.push('PackDetail', { packId })),
    [notifications, navigation],
  );

  return (
    <Screen>
      <VaultHeader />
      <VaultList
        header={
          <>
            <ExpiredSessionBanner />
            <PackLimitBanner />
          </>
        }
        emptyState={
          isKnownEmpty ? (
            <EmptyState
              icon="camera"
              title="No packs yet"
              message="A pack is a set of photos and videos, sealed with their time and place. Anyone you send its link can check it."
            />
          ) : (
            <RequestState
              failureTitle="Can't load your packs"
              errorCode="network_error"
              onRetry={vault.refresh}
            />
          )
        }
      />
      <Footer>
        <Button
          icon="plus"
          label="New pack"
          onPress={() => guardPackLimit(() => navigation.navigate('ProfilePicker'))}
        />
      </Footer>
    </Screen>
  );
});
