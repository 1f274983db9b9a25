import type { PaidBillingPeriod, PaidTier } from '@photo-proof/api';
import { runWithAccountLock } from '../../database/lock-account';
import type { Dependencies } from '../../dependencies';
import { queueMail } from '../mail/queue-mail';
import { describePlan } from '../plans/describe-plan';
import { getPlanStatus, loadPlanStatus, type PlanStatus } from '../plans/plan-status';
import { updatePlanPeriods } from '../plans/update-plan-periods';
import { extendLivePacks } from '../retention/extend-live-packs';

export type PlanChange =
  { kind: 'plan_changed'; tier: PaidTier; billing_period: PaidBillingPeriod } | { kind: 'plan_cancelled' };

/** Idempotent. The owner gets a mail only if the event changes their plan. */
export function applyPlanEvent(
  { database, clock, settings }: Pick<Dependencies, 'database' | 'clock' | 'settings'>,
  event: PlanChange & { user_id: string; occurred_at: Date },
): Promise<PlanStatus> {
  return runWithAccountLock(database, event.user_id, async (transaction, user) => {
    const now = clock.now();
    const previousPlan = getPlanStatus(user, now);
    const insertedEvent = await transaction
      .insertInto('plan_events')
      .values(event)
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!insertedEvent) return previousPlan;

    await updatePlanPeriods(transaction, user.id);
    if (event.kind === 'plan_changed')
      await extendLivePacks(transaction, user.id, event.tier, event.occurred_at);

    const plan = await loadPlanStatus(transaction, user.id, now);
    if (describePlan(plan) !== describePlan(previousPlan)) {
      await queueMail(transaction, {
        userId: user.id,
        to: user.email,
        subject: 'Your Photo Proof plan has changed',
        text: [
          `Your plan: ${describePlan(plan)}.`,
          'None of your packs expires sooner because of this change.',
          `Your account: ${settings.PUBLIC_URL}/account`,
        ].join('\n\n'),
      });
    }
    return plan;
  });
}
