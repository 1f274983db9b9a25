import ky, { HTTPError } from 'ky';
import type * as z from 'zod';
import { withTimeout } from '../concurrency/with-timeout';
import { AppError } from '../errors/app-error';
import type { Ports } from '../ports/ports';
import { parseResponse, type RawResponse } from './parse-response';

const REQUEST_TIMEOUT_MS = 30_000;

type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';

interface RequestOptions {
  json?: object;
  searchParams?: Record<string, string | number | boolean | undefined>;
  headers?: Record<string, string>;
}

/** Rejects with an `AppError`. `path` has no leading slash. */
export type SendRequest = <Result>(
  method: Method,
  path: string,
  responseSchema: z.ZodType<Result>,
  options?: RequestOptions,
) => Promise<Result>;

export function createHttpClient({ settings, fetch, network }: Ports): SendRequest {
  const client = ky.create({
    prefixUrl: settings.apiUrl,
    fetch,
    timeout: REQUEST_TIMEOUT_MS,
    // ky retries only idempotent methods; `undefined` leaves the decision to its default rules.
    retry: {
      limit: 1,
      statusCodes: [502, 503, 504],
      maxRetryAfter: 2000,
      shouldRetry: async () => ((await network.isOnline()) ? undefined : false),
    },
  });

  async function fetchResponse(method: Method, path: string, options?: RequestOptions): Promise<RawResponse> {
    try {
      const response = await client(path, { ...options, method }).catch(getErrorResponse);
      // ky's timeout ends when the headers arrive.
      return { status: response.status, body: await withTimeout(response.text(), REQUEST_TIMEOUT_MS) };
    } catch (error) {
      throw new AppError('network_error', `${method} /${path} got no response`, { cause: error });
    }
  }

  return async (method, path, responseSchema, options) =>
    parseResponse(await fetchResponse(method, path, options), responseSchema);
}

function getErrorResponse(error: unknown): Response {
  if (error instanceof HTTPError) return error.response;
  throw error;
}
