import { type ErrorCode, errorResponseSchema } from '@photo-proof/api';
import * as z from 'zod';
import { AppError } from '../errors/app-error';

export interface RawResponse {
  status: number;
  body: string;
}

/** Matches only status 204, so that a captive portal's 200 is not treated as success. */
export const noContentSchema = z.void();

/** Throws the server's error code, or `network_error` for a response that is not the server's. */
export function parseResponse<Result>(response: RawResponse, schema: z.ZodType<Result>): Result {
  const { status, body } = response;
  const json = status === 204 ? undefined : parseJson(body);
  if (status < 300) {
    const result = schema.safeParse(json);
    if (result.success) return result.data;
  } else {
    const refusal = errorResponseSchema.safeParse(json).data?.error;
    if (refusal) throw new AppError(refusal.code as ErrorCode, refusal.message, { httpStatus: status });
  }
  throw new AppError('network_error', `the response with status ${status} does not match its schema`);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
