import { formatPrice, PLANS, type Account, type PlanOffer } from '@photo-proof/api';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useRemoteValue } from '../../hooks/use-remote-value';
import { useFocusRefresh } from '../../hooks/use-focus-refresh';
import { useServices, useUserServices } from '../../services-context';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { RadioRow } from '../../ui/radio-row';
import { RequestState } from '../../ui/request-state';
import { ScrollScreen } from '../../ui/scroll-screen';
import { Section } from '../../ui/section';
import { PendingPaymentBanner, useCheckout } from './checkout';
import { CurrentPlan, getPlanTitle } from './current-plan';

export const PlanScreen = observer(function PlanScreen(): ReactNode {
  const { arePurchasesShown } = useServices().ports.settings;
  const { account, api } = useUserServices();
  const { details } = account;
  const offers = useRemoteValue(api.getPlanOffers);
  const checkout = useCheckout(account.refresh);
  const [selectedTitle, setSelectedTitle] = useState<string | null>(null);
  useFocusRefresh(account.refresh);

  const selectedOffer =
    offers.value?.find((offer) => getPlanTitle(offer) === selectedTitle) ??
    offers.value?.find((offer) => getCheckoutLabel(offer, details) === 'Upgrade') ??
    offers.value?.find((offer) => getCheckoutLabel(offer, details) === 'Renew');

  return (
    <ScrollScreen
      header={<Header title="Plan" />}
      footer={
        arePurchasesShown &&
        selectedOffer && (
          <Button
            label={getCheckoutLabel(selectedOffer, details)}
            isBusy={checkout.isRunning}
            onPress={() =>
              checkout.run({
                kind: 'plan',
                tier: selectedOffer.tier,
                billing_period: selectedOffer.billing_period,
              })
            }
          />
        )
      }
    >
      <PendingPaymentBanner checkout={details?.pending_payment} />
      {details && <CurrentPlan account={details} />}
      {!offers.value && (arePurchasesShown || !details) && (
        <RequestState
          failureTitle="Can't load the plans"
          errorCode={offers.errorCode}
          onRetry={() => Promise.all([offers.refresh(), account.refresh()])}
        />
      )}
      {offers.value && arePurchasesShown && (
        <Section title="Plans" description="An upgrade also keeps your current packs for longer.">
          <View role="radiogroup">
            {offers.value.map((offer) => (
              <RadioRow
                key={getPlanTitle(offer)}
                title={getPlanTitle(offer)}
                description={`${PLANS[offer.tier].packLimit} packs a ${offer.billing_period}\nKept for ${PLANS[offer.tier].retentionLabel}`}
                value={formatPrice(offer.price)}
                isSelected={offer === selectedOffer}
                onSelect={() => setSelectedTitle(getPlanTitle(offer))}
              />
            ))}
          </View>
        </Section>
      )}
    </ScrollScreen>
  );
});

function getCheckoutLabel(offer: PlanOffer, account: Account | null): 'Upgrade' | 'Renew' | 'Change plan' {
  if (!account || PLANS[offer.tier].packLimit > PLANS[account.tier].packLimit) return 'Upgrade';
  return offer.tier === account.tier && offer.billing_period === account.billing_period
    ? 'Renew'
    : 'Change plan';
}
