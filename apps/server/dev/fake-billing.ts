import type { Billing } from '../src/ports/billing';

export function createFakeBilling(): Billing {
  return {
    createCheckout: async () => 'paid',
    describePayment: () => 'This development server pays every order instantly. No money was charged.',
  };
}
