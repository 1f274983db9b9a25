import { formatPrice } from '@photo-proof/api';
import { formatDate } from '@photo-proof/protocol/presentation';
import type { VNode } from 'preact';
import type { Page } from '../../http/send-page';
import type { Billing } from '../../ports/billing';
import { PAYMENT_GRACE_DAYS } from '../retention/is-pack-live';
import type { CheckoutRow } from './checkout-row';
import type { CheckoutStatus } from './checkout-status';
import { describePurchase, getCheckoutPath } from './describe-checkout';

interface CheckoutPageState {
  billing: Billing;
  checkout: CheckoutRow;
  status: CheckoutStatus;
  effect: string;
  deadline: Date;
}

const LATE_PAYMENT_TEXT =
  'There is nothing to pay. If you have already sent the money, it counts when it arrives.';

const STATUS_NOTICES: Record<CheckoutStatus, { tone: string; title: string; text?: string }> = {
  pending: {
    tone: 'caution',
    title: 'Waiting for your payment',
    text: 'We will mail you a receipt when it arrives.',
  },
  paid: { tone: 'pass', title: 'Paid' },
  refund_due: {
    tone: 'caution',
    title: 'To be refunded',
    text: 'Your payment arrived too late to keep the pack.',
  },
  refunded: { tone: 'neutral', title: 'Refunded', text: 'We have returned your payment.' },
  cancelled: { tone: 'neutral', title: 'Cancelled', text: LATE_PAYMENT_TEXT },
  overdue: { tone: 'neutral', title: 'Closed unpaid', text: LATE_PAYMENT_TEXT },
};

function PaymentSection({ billing, checkout, deadline }: CheckoutPageState): VNode {
  const instructionLines = billing.describePayment('pending').split('\n');
  return (
    <section class="stack">
      <h2>How to pay</h2>
      <p class="notice">{instructionLines.map((line) => [line, <br />])}</p>
      <p>
        Quote the reference <strong>{checkout.reference}</strong>. Your payment should reach us before{' '}
        {formatDate(deadline.toISOString())}.
      </p>
      <p class="muted">
        While this order is open, a pack that it would extend is kept for up to {PAYMENT_GRACE_DAYS} days past
        its expiry date. If you cancel, a pack that is already past that date is deleted.
      </p>
    </section>
  );
}

export function createCheckoutPage(state: CheckoutPageState): Page {
  const { billing, checkout, status, effect } = state;
  const { tone, title, text = billing.describePayment('paid') } = STATUS_NOTICES[status];
  return {
    title: describePurchase(checkout),
    subtitle: `Ordered on ${formatDate(checkout.created_at.toISOString())}`,
    content: (
      <>
        <section class="stack">
          <p class={`notice ${tone}`} role="status">
            <strong>{title}.</strong> {text}
          </p>
          <dl class="title-block">
            <div>
              <dt>Price</dt>
              <dd>{formatPrice(checkout, 'en')}</dd>
            </div>
            <div>
              <dt>Reference</dt>
              <dd class="mono">{checkout.reference}</dd>
            </div>
            {checkout.paid_at && (
              <div>
                <dt>Paid on</dt>
                <dd>{formatDate(checkout.paid_at.toISOString())}</dd>
              </div>
            )}
          </dl>
          <p>{effect}</p>
        </section>
        {status === 'pending' && <PaymentSection {...state} />}
        <form class="actions" method="post" action={`${getCheckoutPath(checkout.id)}/cancel`}>
          <a class="button" href="/account">
            Your account
          </a>
          {status === 'pending' && <button class="button danger">Cancel order</button>}
        </form>
      </>
    ),
  };
}
