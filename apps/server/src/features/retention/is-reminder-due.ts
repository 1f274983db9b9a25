import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import type { Tables } from '../../database/database';
import { addDuration } from '../plans/add-duration';

const REMINDER_DAYS = [30, 7, 1];

/**
 * Whether a reminder day of a row of `packs` has begun since its seal and since the account's last reminder.
 * Days begin at midnight UTC, so an account gets at most one reminder a day, and a missed day is made up.
 */
export function isReminderDue(now: Date, remindedAt: Expression<Date | null>): Expression<SqlBool> {
  const eb = expressionBuilder<Tables, 'packs'>();
  const dayConditions = REMINDER_DAYS.map((dayCount) => {
    // Hours, because days follow the session time zone's daylight saving time.
    const dayStart = sql`date_trunc('day', packs.available_until, 'UTC') - ${sql.lit(dayCount)} * interval '24 hours'`;
    return sql<SqlBool>`(${dayStart} <= ${now} and ${dayStart} > greatest(packs.sealed_at, ${remindedAt}))`;
  });
  return eb.and([
    // Implied by `dayConditions`, which no index can serve.
    eb('packs.available_until', '<', addDuration(now, { days: Math.max(...REMINDER_DAYS) + 1 })),
    eb.or(dayConditions),
  ]);
}
