import { formatPrice, type ArchivalYears } from '@photo-proof/api';
import { formatCount } from '@photo-proof/protocol/presentation';
import { observer } from 'mobx-react-lite';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useRemoteValue } from '../../hooks/use-remote-value';
import type { ScreenProps } from '../../navigation/routes';
import { useUserServices } from '../../services-context';
import { Button } from '../../ui/button';
import { formatDate } from '../../ui/format-dates';
import { Header } from '../../ui/header';
import { UNTITLED_PACK } from '../../ui/pack-text';
import { RadioRow } from '../../ui/radio-row';
import { RequestState } from '../../ui/request-state';
import { ScrollScreen } from '../../ui/scroll-screen';
import { Section } from '../../ui/section';
import { TitleBlock, TitleBlockCell } from '../../ui/title-block';
import { useToast } from '../../ui/toast';
import { usePackDetail } from '../pack-detail/use-pack-detail';
import { PendingPaymentBanner, useCheckout } from '../plan/checkout';

export const ArchivalScreen = observer(function ArchivalScreen({
  navigation,
  route,
}: ScreenProps<'Archival'>): ReactNode {
  const { packId } = route.params;
  const { api } = useUserServices();
  const showToast = useToast();
  const { detail, refresh } = usePackDetail(packId);
  const quotes = useRemoteValue(useCallback(() => api.getArchivalQuotes(packId), [api, packId]));
  const checkout = useCheckout(refresh);
  const [years, setYears] = useState<ArchivalYears>(1);
  const expiry = detail?.available_until;
  const [initialExpiry] = useState(expiry);

  useEffect(() => {
    const isPaid = expiry && initialExpiry && expiry > initialExpiry;
    if (!isPaid) return;
    showToast(`Kept until ${formatDate(expiry)}`);
    if (navigation.isFocused()) navigation.goBack();
  }, [expiry, initialExpiry, navigation, showToast]);

  return (
    <ScrollScreen
      header={<Header overline={detail?.title ?? UNTITLED_PACK} title="Buy archival" />}
      footer={
        quotes.value && (
          <Button
            label="Continue to checkout"
            isBusy={checkout.isRunning}
            onPress={() => checkout.run({ kind: 'archival', pack_id: packId, years })}
          />
        )
      }
    >
      <PendingPaymentBanner checkout={detail?.pending_payment} />
      {expiry && (
        <TitleBlock>
          <TitleBlockCell label="Current expiry date" value={formatDate(expiry)} />
        </TitleBlock>
      )}
      {quotes.value ? (
        <Section
          title="Keep it longer"
          description="One payment keeps this pack and its links online, whatever your plan."
        >
          <View role="radiogroup">
            {quotes.value.map((quote) => (
              <RadioRow
                key={quote.years}
                title={formatCount(quote.years, 'year')}
                description={`Expires ${formatDate(quote.archival_until)}`}
                value={formatPrice(quote.price)}
                isSelected={quote.years === years}
                onSelect={() => setYears(quote.years)}
              />
            ))}
          </View>
        </Section>
      ) : (
        <RequestState
          failureTitle="Can't load the prices"
          errorCode={quotes.errorCode}
          onRetry={quotes.refresh}
        />
      )}
    </ScrollScreen>
  );
});
