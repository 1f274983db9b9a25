import { useFocusEffect } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useCallback, type ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useServices, useUserServices } from '../../services-context';
import { Banner } from '../../ui/banner';
import type { ButtonProps } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { Header } from '../../ui/header';
import { UNTITLED_PACK } from '../../ui/pack-text';
import { ScrollScreen } from '../../ui/scroll-screen';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useUpgradeAction } from '../plan/pack-limit';
import { ExpiredSessionBanner } from '../session/expired-session-banner';
import { SealingSteps } from './sealing-steps';
import { describeDelay, STATUSES_BY_STATE } from './sealing-text';
import type { UnsealedPack } from './unsealed-pack';
import { UnsealedPackActions } from './unsealed-pack-actions';

/** How long the last step's check mark shows before Pack Detail opens. */
const SEALED_DISPLAY_MS = 500;

export const SealingScreen = observer(function SealingScreen({
  navigation,
  route,
}: ScreenProps<'Sealing'>): ReactNode {
  const { packId } = route.params;
  const { session, ports } = useServices();
  const { unsealedPacks, sealingQueue, vault } = useUserServices();
  const upgradeAction = useUpgradeAction();
  const pack = unsealedPacks.find(packId);
  const progress = sealingQueue.getProgress(packId);
  const isSealed = progress.step === 'sealed';
  const delayedPack = progress.step === 'waiting' ? pack : undefined;

  useFocusEffect(
    useCallback(() => {
      if (!isSealed) return;
      ports.haptics.play('success');
      const timeout = setTimeout(() => navigation.replace('PackDetail', { packId }), SEALED_DISPLAY_MS);
      return () => clearTimeout(timeout);
    }, [isSealed, navigation, packId, ports]),
  );

  const retryAction: ButtonProps = {
    label: 'Retry',
    icon: 'retry',
    onPress: () => sealingQueue.retry(packId),
  };
  return (
    <ScrollScreen
      header={
        <Header
          overline="Sealing"
          title={(pack ?? vault.rows.find((row) => row.id === packId))?.title ?? UNTITLED_PACK}
        />
      }
      footer={
        <ButtonRow
          buttons={[
            { variant: 'secondary', label: 'Go to Vault', onPress: () => navigation.popTo('Vault') },
            delayedPack && (delayedPack.state === 'waiting_for_plan' ? upgradeAction : retryAction),
          ]}
        />
      }
    >
      <ExpiredSessionBanner />
      {delayedPack && !session.isExpired && <DelayBanner pack={delayedPack} />}
      {(!delayedPack || delayedPack.state === 'pending') && <SealingSteps progress={progress} />}
      {delayedPack ? (
        <UnsealedPackActions pack={delayedPack} />
      ) : (
        <Stack isPadded>
          <Text variant="secondary" color="textMuted">
            You can leave and start your next pack. Sealing carries on by itself.
          </Text>
        </Stack>
      )}
    </ScrollScreen>
  );
});

const DelayBanner = observer(function DelayBanner({ pack }: { pack: UnsealedPack }): ReactNode {
  const { tone, icon, label } = STATUSES_BY_STATE[pack.state];
  return <Banner tone={tone} icon={icon} title={label} message={describeDelay(pack)} />;
});
