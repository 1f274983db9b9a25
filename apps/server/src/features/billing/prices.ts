import {
  ARCHIVAL_YEARS,
  paidBillingPeriodSchema,
  paidTierSchema,
  type ArchivalQuote,
  type CheckoutRequest,
  type PlanOffer,
  type Price,
} from '@photo-proof/api';
import type { Settings } from '../../settings/settings';
import { addArchivalYears } from '../retention/archival-dates';
import type { LivePack } from '../retention/live-packs';

const PLAN_PRICE_SETTINGS = {
  personal: { month: 'PRICE_PERSONAL_MONTH', year: 'PRICE_PERSONAL_YEAR' },
  pro: { month: 'PRICE_PRO_MONTH', year: 'PRICE_PRO_YEAR' },
} as const;

export function getPrice(settings: Settings, purchase: CheckoutRequest): Price {
  const amount =
    purchase.kind === 'plan'
      ? settings[PLAN_PRICE_SETTINGS[purchase.tier][purchase.billing_period]]
      : settings[`PRICE_ARCHIVAL_${purchase.years}`];
  return { amount, currency: settings.PRICE_CURRENCY };
}

export function listPlanOffers(settings: Settings): PlanOffer[] {
  return paidTierSchema.options.flatMap((tier) =>
    paidBillingPeriodSchema.options.map((billing_period) => ({
      tier,
      billing_period,
      price: getPrice(settings, { kind: 'plan', tier, billing_period }),
    })),
  );
}

export function listArchivalQuotes(settings: Settings, pack: LivePack, now: Date): ArchivalQuote[] {
  return ARCHIVAL_YEARS.map((years) => ({
    years,
    archival_until: addArchivalYears(pack.available_until, years, now).toISOString(),
    price: getPrice(settings, { kind: 'archival', pack_id: pack.id, years }),
  }));
}
