import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import {
  addToCounter,
  createRateLimitError,
  type RateLimitDependencies,
  type RateLimitRule,
} from './rate-limit-counters';

/** Counts one event, and throws `rate_limited` if it exceeds `rule` for `subject`. */
export async function consumeRateLimit(
  dependencies: RateLimitDependencies,
  rule: RateLimitRule,
  subject: string,
): Promise<void> {
  const counter = await addToCounter(dependencies, { rule, subject }, 1);
  if (counter.count > rule.maxCount) throw createRateLimitError(rule, counter, dependencies.clock.now());
}

/** The client's IPv4 address or IPv6 /64 network, since one subscriber holds a whole /64. */
export function getClientSubject({ ip }: Pick<FastifyRequest, 'ip'>): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv4'
    ? address.toString()
    : `${ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`)}/64`;
}
