import type { Account } from '@photo-proof/api';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { useServices, useUserServices } from '../../services-context';
import { Banner } from '../../ui/banner';
import type { ButtonProps } from '../../ui/button';
import { useConfirmation } from '../../ui/confirmation';
import { formatDate } from '../../ui/format-dates';

const LIMIT_TITLE = 'Pack limit reached';

export const PackLimitBanner = observer(function PackLimitBanner(): ReactNode {
  const { account } = useUserServices();
  const upgradeAction = useUpgradeAction();
  if (!account.details || !account.isLimitReached) return null;
  return (
    <Banner tone="fail" title={LIMIT_TITLE} message={describeLimit(account.details)} action={upgradeAction} />
  );
});

/** Returns a function that calls `startPack` or, at the plan's limit, offers the upgrade instead. */
export function usePackLimitGuard(): (startPack: () => void) => Promise<void> {
  const { account } = useUserServices();
  const upgradeAction = useUpgradeAction();
  const requestConfirmation = useConfirmation();

  return async (startPack) => {
    if (!account.details || !account.isLimitReached) return startPack();
    const isAccepted = await requestConfirmation({
      title: LIMIT_TITLE,
      message: describeLimit(account.details),
      confirmLabel: upgradeAction.label,
      dismissLabel: 'Not now',
    });
    if (isAccepted) upgradeAction.onPress();
  };
}

export function useUpgradeAction(): ButtonProps {
  const navigation = useAppNavigation();
  const { arePurchasesShown } = useServices().ports.settings;
  return { label: arePurchasesShown ? 'Upgrade' : 'View plan', onPress: () => navigation.navigate('Plan') };
}

function describeLimit({ pack_limit, period_end }: Account): string {
  return period_end === null
    ? `You've used all ${pack_limit} free packs.`
    : `You've used all ${pack_limit} packs of this billing period, which ends on ${formatDate(period_end)}.`;
}
