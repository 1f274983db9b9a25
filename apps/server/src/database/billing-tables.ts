import type { ArchivalYears, CheckoutRequest, PaidBillingPeriod, PaidTier } from '@photo-proof/api';
import type { Generated, JSONColumnType } from 'kysely';

/** An uninterrupted span of paid time. `start` is inclusive and `end` exclusive. */
export interface PlanPeriod<Time = Date> {
  /** The event that granted it. The parts of a period that an upgrade interrupted share it, and one quota. */
  event_id: string;
  tier: PaidTier;
  billing_period: PaidBillingPeriod;
  start: Time;
  end: Time;
}

export interface UserPlanColumns {
  /** Derived from `checkouts` and `plan_events`, in chronological order. */
  plan_periods: JSONColumnType<PlanPeriod<string>[], string | undefined>;
  /** When the last expiry reminder was mailed. */
  reminded_at: Date | null;
}

export interface CheckoutsTable {
  id: Generated<string>;
  user_id: string;
  reference: string;
  kind: CheckoutRequest['kind'];
  tier: PaidTier | null;
  billing_period: PaidBillingPeriod | null;
  pack_id: string | null;
  years: ArchivalYears | null;
  amount: string;
  currency: string;
  created_at: Date;
  /** `created_at`, or the `pending_since` of the checkout that this one replaced. */
  pending_since: Date;
  /** An unpaid checkout stops being pending at this time. A later payment still counts. */
  due_at: Date;
  cancelled_at: Date | null;
  paid_at: Date | null;
  refunded_at: Date | null;
  /** The payment arrived after its pack was deleted or had expired. */
  is_undeliverable: Generated<boolean>;
}

export interface BillingTables {
  checkouts: CheckoutsTable;
  plan_events: {
    id: Generated<string>;
    user_id: string;
    kind: 'plan_changed' | 'plan_cancelled';
    tier: PaidTier | null;
    billing_period: PaidBillingPeriod | null;
    occurred_at: Date;
  };
}
