import { formatPrice } from '@photo-proof/api';
import { formatDate } from '@photo-proof/protocol/presentation';
import type { Database } from '../../database/database';
import type { Dependencies } from '../../dependencies';
import { queueMail } from '../mail/queue-mail';
import type { CheckoutRow } from './checkout-row';
import { describePurchase, getCheckoutPath } from './describe-checkout';
import { describeCheckoutEffect } from './describe-checkout-effect';

function getReceiptText(checkout: CheckoutRow): { title: string; summary: string } {
  if (checkout.refunded_at) return { title: 'refund', summary: 'We have refunded your payment.' };
  if (checkout.is_undeliverable) {
    return {
      title: 'payment',
      summary: 'Your payment arrived too late to keep the pack. We will refund it.',
    };
  }
  return { title: 'receipt', summary: 'We have received your payment. Thank you.' };
}

/** For a checkout that has just been paid or refunded. */
export async function queueReceipt(
  transaction: Database,
  { settings, clock }: Pick<Dependencies, 'settings' | 'clock'>,
  email: string,
  checkout: CheckoutRow,
): Promise<void> {
  const { title, summary } = getReceiptText(checkout);
  const details = [
    `Item: ${describePurchase(checkout)}`,
    `Amount: ${formatPrice(checkout, 'en')}`,
    `Reference: ${checkout.reference}`,
    checkout.paid_at && `Paid: ${formatDate(checkout.paid_at.toISOString())}`,
    checkout.refunded_at && `Refunded: ${formatDate(checkout.refunded_at.toISOString())}`,
  ];
  await queueMail(transaction, {
    userId: checkout.user_id,
    to: email,
    subject: `Your Photo Proof ${title} ${checkout.reference}`,
    text: [
      summary,
      details.filter(Boolean).join('\n'),
      await describeCheckoutEffect(transaction, checkout, clock.now()),
      `View or print this order: ${settings.PUBLIC_URL}${getCheckoutPath(checkout.id)}`,
    ].join('\n\n'),
  });
}
