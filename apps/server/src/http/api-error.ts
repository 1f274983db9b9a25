import type { ErrorCode } from '@photo-proof/api';

export class ApiError extends Error {
  readonly code: ErrorCode;
  /** Response headers, such as `retry-after`. */
  readonly headers: Record<string, string>;

  constructor(code: ErrorCode, message: string, headers: Record<string, string> = {}) {
    super(message);
    this.code = code;
    this.headers = headers;
  }
}
