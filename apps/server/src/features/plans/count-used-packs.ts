import type { Database } from '../../database/database';
import type { PlanStatus } from './plan-status';

/** Deleted and expired packs keep their row and `sealed_at`, so they count. On Free, every seal counts. */
export async function countUsedPacks(database: Database, userId: string, plan: PlanStatus): Promise<number> {
  const { packCount } = await database
    .selectFrom('packs')
    .select((eb) => eb.fn.countAll().as('packCount'))
    .where('user_id', '=', userId)
    .where('sealed_at', 'is not', null)
    .$if(plan.tier !== 'free', (query) =>
      query.where((eb) =>
        eb.or(
          plan.quotaPeriods.map(({ start, end }) => eb('sealed_at', '>=', start).and('sealed_at', '<', end)),
        ),
      ),
    )
    .executeTakeFirstOrThrow();
  return Number(packCount);
}
