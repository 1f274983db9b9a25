import { addSeconds } from 'date-fns/addSeconds';
import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import type { Settings } from '../../settings/settings';
import { computeHmac } from '../auth/secrets';

export type RateLimitDependencies = Pick<Dependencies, 'database' | 'clock' | 'settings'>;

/** A fixed window, which opens at the first counted event. */
export interface RateLimitRule {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

export interface RateLimit {
  rule: RateLimitRule;
  subject: string;
}

interface Counter {
  count: number;
  expires_at: Date;
}

/** An HMAC, so that the table holds no e-mail address, IP address or account id. */
function getCounterKey(settings: Settings, { rule, subject }: RateLimit): string {
  return computeHmac(settings, 'rate-limit', `${rule.name}\n${subject}`);
}

export function findCounter(
  { database, clock, settings }: RateLimitDependencies,
  limit: RateLimit,
): Promise<Counter | undefined> {
  return database
    .selectFrom('rate_limits')
    .select(['count', 'expires_at'])
    .where('key', '=', getCounterKey(settings, limit))
    .where('expires_at', '>', clock.now())
    .executeTakeFirst();
}

/** Atomic across processes. Returns the counter after the addition. */
export function addToCounter(
  { database, clock, settings }: RateLimitDependencies,
  limit: RateLimit,
  increment: number,
): Promise<Counter> {
  const now = clock.now();
  const isWindowOpen = sql`rate_limits.count > 0 and rate_limits.expires_at > ${now}`;
  return database
    .insertInto('rate_limits')
    .values({
      key: getCounterKey(settings, limit),
      count: increment,
      expires_at: addSeconds(now, limit.rule.windowSeconds),
    })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`excluded.count + case when ${isWindowOpen} then rate_limits.count else 0 end`,
        expires_at: sql`case when ${isWindowOpen} then rate_limits.expires_at else excluded.expires_at end`,
      }),
    )
    .returning(['count', 'expires_at'])
    .executeTakeFirstOrThrow();
}

export async function deleteCounter(
  { database, settings }: RateLimitDependencies,
  limit: RateLimit,
): Promise<void> {
  await database.deleteFrom('rate_limits').where('key', '=', getCounterKey(settings, limit)).execute();
}

export function createRateLimitError(rule: RateLimitRule, counter: Counter, now: Date): ApiError {
  const retryAfterSeconds = Math.max(1, Math.ceil((counter.expires_at.getTime() - now.getTime()) / 1000));
  return new ApiError(
    'rate_limited',
    `${rule.name} is limited to ${rule.maxCount} in ${rule.windowSeconds} s; retry in ${retryAfterSeconds} s`,
    { 'retry-after': String(retryAfterSeconds) },
  );
}
