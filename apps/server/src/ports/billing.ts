import type { Price } from '@photo-proof/api';

export type PaymentStatus = 'pending' | 'paid';

export interface PaymentRequest {
  reference: string;
  price: Price;
}

export interface Billing {
  /**
   * Requests the payment and resolves with its status. Idempotent on `reference`. The outcome of a pending
   * payment arrives later, through `applyPaymentEvent`.
   */
  createCheckout(request: PaymentRequest): Promise<PaymentStatus>;
  /** Plain text for the checkout page: how to pay, or how the payment was made. */
  describePayment(status: PaymentStatus): string;
}
