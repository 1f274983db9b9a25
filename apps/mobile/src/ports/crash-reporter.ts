export interface CrashReporter {
  /** Sends `code` and the stack frames of `error`, never its message, which may hold user data. */
  recordError(code: string, error: unknown): void;
}
