import { ApiError } from './api-error';
import type { App } from './app';

const MAX_NESTING_DEPTH = 16;
const MAX_REPORTED_KEY_LENGTH = 64;

function assertSafeValue(value: unknown, field: string, depth: number): void {
  if (typeof value === 'string') {
    if (value.includes('\0')) throw new ApiError('invalid_request', `${field}: contains a NUL character`);
    if (!value.isWellFormed()) throw new ApiError('invalid_request', `${field}: contains a lone surrogate`);
  } else if (typeof value === 'number') {
    if (!Number.isFinite(value)) throw new ApiError('invalid_request', `${field}: the number is too large`);
  } else if (typeof value === 'object' && value !== null) {
    if (depth >= MAX_NESTING_DEPTH) {
      throw new ApiError('invalid_request', `${field}: nested deeper than ${MAX_NESTING_DEPTH} levels`);
    }
    for (const [key, child] of Object.entries(value)) {
      assertSafeValue(key, `a field name in ${field}`, depth);
      assertSafeValue(child, `${field}.${key.slice(0, MAX_REPORTED_KEY_LENGTH)}`, depth + 1);
    }
  }
}

/** Refuses, on every route, the values that PostgreSQL text or RFC 8785 cannot represent. */
export function refuseUnsafeValues(app: App): void {
  app.addHook('preValidation', async (request) => {
    assertSafeValue(request.params, 'params', 0);
    assertSafeValue(request.query, 'querystring', 0);
    assertSafeValue(request.body, 'body', 0);
  });
}
