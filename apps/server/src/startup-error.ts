/** A failure that the operator can fix. Entry points print its message without a stack trace. */
export class StartupError extends Error {}

export function exitOnStartupError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
