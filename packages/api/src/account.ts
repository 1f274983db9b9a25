import { timeSchema } from '@photo-proof/protocol/signing';
import * as z from 'zod';
import { checkoutSchema } from './billing';
import { idSchema } from './ids';
import { billingPeriodSchema, tierSchema } from './plans';

export const accountSchema = z.object({
  id: idSchema,
  email: z.string(),
  auth_provider: z.enum(['email', 'google']),
  tier: tierSchema,
  billing_period: billingPeriodSchema,
  /** The current billing period; both null on Free. `period_end` is the renewal date. */
  period_start: timeSchema.nullable(),
  period_end: timeSchema.nullable(),
  /** The end of all paid time: later than `period_end` when further periods are paid ahead. */
  paid_until: timeSchema.nullable(),
  /** The tier from `period_end` on. Null on Free. */
  next_tier: tierSchema.nullable(),
  packs_used: z.int(),
  pack_limit: z.int(),
  pending_payment: checkoutSchema.nullable(),
});

export type Account = z.infer<typeof accountSchema>;
