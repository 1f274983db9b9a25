import type { Billing } from '../ports/billing';
import type { Settings } from '../settings/settings';

/** The customer pays outside the server, and the operator reports the payment with an admin command. */
export function createInvoiceBilling(settings: Pick<Settings, 'PAYMENT_INSTRUCTIONS'>): Billing {
  return {
    createCheckout: async () => 'pending',
    describePayment: (status) =>
      status === 'pending' ? settings.PAYMENT_INSTRUCTIONS : 'We have received your payment. Thank you.',
  };
}
