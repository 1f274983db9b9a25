import * as z from 'zod';

export const tierSchema = z.enum(['free', 'personal', 'pro']);
export const paidTierSchema = tierSchema.exclude(['free']);
export const billingPeriodSchema = z.enum(['none', 'month', 'year']);
export const paidBillingPeriodSchema = billingPeriodSchema.exclude(['none']);

export const ARCHIVAL_YEARS = [1, 3, 6, 9] as const;
export const archivalYearsSchema = z.literal(ARCHIVAL_YEARS);

export type Tier = z.infer<typeof tierSchema>;
export type PaidTier = z.infer<typeof paidTierSchema>;
export type PaidBillingPeriod = z.infer<typeof paidBillingPeriodSchema>;
export type ArchivalYears = z.infer<typeof archivalYearsSchema>;

export interface Plan {
  name: string;
  /** Per billing period; for Free, over the account's lifetime. */
  packLimit: number;
  retention: { days?: number; months?: number; years?: number };
  retentionLabel: string;
}

export const PLANS: Record<Tier, Plan> = {
  free: { name: 'Free', packLimit: 5, retention: { days: 14 }, retentionLabel: '14 days' },
  personal: { name: 'Personal', packLimit: 100, retention: { months: 6 }, retentionLabel: '6 months' },
  pro: { name: 'Pro', packLimit: 1000, retention: { years: 1 }, retentionLabel: '1 year' },
};
