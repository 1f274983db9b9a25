import { timeSchema } from '@photo-proof/protocol/signing';
import * as z from 'zod';
import { idSchema } from './ids';
import { archivalYearsSchema, paidBillingPeriodSchema, paidTierSchema } from './plans';

/** `amount` is a decimal string in major units, such as "9.90"; `currency` is an ISO 4217 code. */
const priceSchema = z.object({ amount: z.string(), currency: z.string() });

const planOfferSchema = z.object({
  tier: paidTierSchema,
  billing_period: paidBillingPeriodSchema,
  price: priceSchema,
});
export const planOffersResponseSchema = z.object({ offers: z.array(planOfferSchema) });

const archivalQuoteSchema = z.object({
  years: archivalYearsSchema,
  archival_until: timeSchema,
  price: priceSchema,
});
export const archivalQuotesResponseSchema = z.object({ quotes: z.array(archivalQuoteSchema) });

export const checkoutRequestSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('plan'), tier: paidTierSchema, billing_period: paidBillingPeriodSchema }),
  z.object({ kind: z.literal('archival'), pack_id: idSchema, years: archivalYearsSchema }),
]);

export const checkoutSchema = z.object({
  id: idSchema,
  kind: z.enum(['plan', 'archival']),
  description: z.string(),
  checkout_url: z.string(),
});

export type Price = z.infer<typeof priceSchema>;
export type PlanOffer = z.infer<typeof planOfferSchema>;
export type ArchivalQuote = z.infer<typeof archivalQuoteSchema>;
export type CheckoutRequest = z.infer<typeof checkoutRequestSchema>;
export type Checkout = z.infer<typeof checkoutSchema>;

export function formatPrice({ amount, currency }: Price, locale?: string): string {
  return new Intl.NumberFormat(locale, { style: 'currency', currency }).format(Number(amount));
}
