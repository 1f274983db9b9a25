import { PLANS, type Checkout, type CheckoutRequest } from '@photo-proof/api';
import { formatDuration } from 'date-fns/formatDuration';
import type { Settings } from '../../settings/settings';
import type { CheckoutRow } from './checkout-row';

/** Never names a pack's title: receipts and checkout pages outlive the pack. */
export function describePurchase(purchase: CheckoutRequest): string {
  return purchase.kind === 'plan'
    ? `${PLANS[purchase.tier].name} plan, 1 ${purchase.billing_period}`
    : `Archival, ${formatDuration({ years: purchase.years })}`;
}

/** The random id is the page's only credential, since the app's browser tab has no session. */
export function getCheckoutPath(checkoutId: string): string {
  return `/checkout/${checkoutId}`;
}

export function toCheckoutResponse(settings: Settings, checkout: CheckoutRow): Checkout {
  return {
    id: checkout.id,
    kind: checkout.kind,
    description: describePurchase(checkout),
    checkout_url: settings.PUBLIC_URL + getCheckoutPath(checkout.id),
  };
}
