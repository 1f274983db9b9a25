import { finished } from 'node:stream';
import type { FastifyReply } from 'fastify';
import { ApiError } from '../../http/api-error';
import { getClientSubject } from '../rate-limits/consume-rate-limit';

const MAX_OPEN_DOWNLOAD_COUNT = 10;

const openCountByClient = new Map<string, number>();

function addToOpenCount(client: string, increment: number): number {
  const openCount = (openCountByClient.get(client) ?? 0) + increment;
  if (openCount === 0) openCountByClient.delete(client);
  else openCountByClient.set(client, openCount);
  return openCount;
}

/** Counts `reply` until it ends, so that one slow client cannot hold all of this process's download slots. */
export function limitOpenDownloads(reply: FastifyReply): void {
  const client = getClientSubject(reply.request);
  const openCount = addToOpenCount(client, 1);
  finished(reply.raw, () => addToOpenCount(client, -1));
  if (openCount > MAX_OPEN_DOWNLOAD_COUNT) {
    throw new ApiError('rate_limited', `the limit is ${MAX_OPEN_DOWNLOAD_COUNT} downloads at a time`, {
      'retry-after': '5',
    });
  }
}
