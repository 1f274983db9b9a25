import {
  addToCounter,
  createRateLimitError,
  findCounter,
  type RateLimit,
  type RateLimitDependencies,
} from './rate-limit-counters';

/**
 * Runs `attempt`, and counts it against `limits` only if it fails by returning undefined. Once a limit is
 * reached, success and failure both throw `rate_limited`, so concurrent guesses learn no more than serial
 * ones, while any number of concurrent successes pass.
 */
export async function limitFailures<Result>(
  dependencies: RateLimitDependencies,
  limits: RateLimit[],
  attempt: () => Promise<Result | undefined>,
): Promise<Result | undefined> {
  const { database, clock } = dependencies;

  // This check only saves the cost of the attempt. The one under the row locks decides.
  for (const limit of limits) {
    const counter = await findCounter(dependencies, limit);
    if (counter && counter.count >= limit.rule.maxCount)
      throw createRateLimitError(limit.rule, counter, clock.now());
  }

  const result = await attempt();

  const increment = result === undefined ? 1 : 0;
  await database.transaction().execute(async (transaction) => {
    for (const limit of limits) {
      const counter = await addToCounter({ ...dependencies, database: transaction }, limit, increment);
      const earlierFailureCount = counter.count - increment;
      if (earlierFailureCount >= limit.rule.maxCount)
        throw createRateLimitError(limit.rule, counter, clock.now());
    }
  });
  return result;
}
