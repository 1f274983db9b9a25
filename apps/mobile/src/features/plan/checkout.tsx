import type { Checkout, CheckoutRequest } from '@photo-proof/api';
import type { ReactNode } from 'react';
import { useAction, type Action } from '../../hooks/use-action';
import { useOpenPage } from '../../hooks/use-open-page';
import { useServices, useUserServices } from '../../services-context';
import { Banner } from '../../ui/banner';

/** Opens a new checkout in the in-app browser. `refresh` loads whatever the payment changes. */
export function useCheckout(refresh: () => Promise<unknown>): Action<[CheckoutRequest]> {
  const { browser } = useServices().ports;
  const { api } = useUserServices();
  return useAction("Couldn't open the checkout", async (request: CheckoutRequest) => {
    const checkout = await api.createCheckout(request);
    await browser.open(checkout.checkout_url);
    await refresh();
  });
}

export function PendingPaymentBanner({ checkout }: { checkout: Checkout | null | undefined }): ReactNode {
  const { arePurchasesShown } = useServices().ports.settings;
  const openPage = useOpenPage();
  if (!checkout) return null;
  return (
    <Banner
      tone="caution"
      icon="clock"
      title="Processing"
      message={`${checkout.description}. It takes effect when the payment arrives.`}
      action={
        arePurchasesShown ? { label: 'Details', onPress: () => openPage(checkout.checkout_url) } : undefined
      }
    />
  );
}
