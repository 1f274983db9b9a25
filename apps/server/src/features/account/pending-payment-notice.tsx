import type { VNode } from 'preact';
import type { CheckoutRow } from '../billing/checkout-row';
import { describePurchase, getCheckoutPath } from '../billing/describe-checkout';

export function PendingPaymentNotice({ checkout }: { checkout: CheckoutRow }): VNode {
  return (
    <p class="notice caution">
      <strong>Processing.</strong> We are waiting for your payment for: {describePurchase(checkout)}.{' '}
      <a href={getCheckoutPath(checkout.id)}>See how to pay, or cancel</a>
    </p>
  );
}
