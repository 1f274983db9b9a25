import { max } from 'date-fns/max';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { addDuration } from '../plans/add-duration';

interface ArchivalPayment {
  years: number;
  paid_at: string;
  is_refunded: boolean;
}

/** Quotes and payments both use this, so they agree. */
export function addArchivalYears(availableUntil: Date, years: number, paidAt: Date): Date {
  return addDuration(max([availableUntil, paidAt]), { years });
}

/** `payments` are in the order in which they were made. */
function computeArchivalUntil(expiresAt: Date, payments: ArchivalPayment[]): Date | null {
  const refunds = payments.filter((payment) => payment.is_refunded);
  if (refunds.length === payments.length) return null;
  const paidUntil = payments.reduce(
    (until, payment) => addArchivalYears(until, payment.years, new Date(payment.paid_at)),
    expiresAt,
  );
  return addDuration(paidUntil, { years: -refunds.reduce((sum, refund) => sum + refund.years, 0) });
}

/**
 * Recomputes `archival_until` from each pack's `expires_at` and payments, so the order in which events arrive
 * has no effect and an upgrade does not use up archival years. The caller holds the account lock.
 */
export async function updateArchivalDates(transaction: Database, packIds: string[]): Promise<void> {
  const packs = await transaction
    .selectFrom('packs')
    .innerJoin('checkouts', 'checkouts.pack_id', 'packs.id')
    .select([
      'packs.id',
      'packs.expires_at',
      sql<ArchivalPayment[]>`json_agg(
        json_build_object('years', years, 'paid_at', paid_at, 'is_refunded', refunded_at is not null)
        order by paid_at
      )`.as('payments'),
    ])
    .where((eb) => eb('packs.id', '=', eb.fn.any(eb.val(packIds))))
    .where('packs.state', '=', 'sealed')
    .where('checkouts.paid_at', 'is not', null)
    .where('checkouts.is_undeliverable', '=', false)
    .groupBy('packs.id')
    .$narrowType<{ expires_at: Date }>()
    .execute();

  for (const pack of packs) {
    await transaction
      .updateTable('packs')
      .set({ archival_until: computeArchivalUntil(pack.expires_at, pack.payments) })
      .where('id', '=', pack.id)
      .execute();
  }
}
