import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { buildPlanPeriods, type PlanEvent } from './build-plan-periods';

/** Recomputes `users.plan_periods`, leaving out refunded payments. The caller holds the account lock. */
export async function updatePlanPeriods(transaction: Database, userId: string): Promise<void> {
  const payments = await transaction
    .selectFrom('checkouts')
    .select(['id', sql.lit('paid').as('kind'), 'paid_at as occurred_at', 'tier', 'billing_period'])
    .where('user_id', '=', userId)
    .where('kind', '=', 'plan')
    .where('paid_at', 'is not', null)
    .where('refunded_at', 'is', null)
    .$castTo<PlanEvent>()
    .execute();
  const changes = await transaction
    .selectFrom('plan_events')
    .selectAll()
    .where('user_id', '=', userId)
    .$castTo<PlanEvent>()
    .execute();

  const periods = buildPlanPeriods([...payments, ...changes]);
  await transaction
    .updateTable('users')
    .set({ plan_periods: JSON.stringify(periods) })
    .where('id', '=', userId)
    .execute();
}
