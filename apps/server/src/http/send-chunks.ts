import type { OutgoingHttpHeaders } from 'node:http';
import type { FastifyReply } from 'fastify';
import type { Logger } from 'pino';
import { logStreamFailure } from './log-requests';

/**
 * Sends a body whose chunks share one buffer: the next chunk is requested only once the socket has taken the
 * previous one. `reply.send` cannot do that, because a stream reads ahead.
 */
export async function sendChunks(
  reply: FastifyReply,
  chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
  logger: Logger,
): Promise<void> {
  const { raw: response, request } = reply.hijack();
  // Node may drop the callback of a write to a closing socket.
  const closure = new Promise((resolve) => response.once('close', resolve));
  response.writeHead(reply.statusCode, reply.getHeaders() as OutgoingHttpHeaders);
  try {
    for await (const chunk of chunks) {
      await Promise.race([new Promise((resolve) => response.write(chunk, resolve)), closure]);
      if (response.destroyed) return;
    }
    response.end();
  } catch (err) {
    logStreamFailure(logger, request, err);
    response.destroy();
  }
}
