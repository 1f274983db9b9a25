/** An error whose message is `code` and whose stack holds only the frames of `error`. */
export function redactError(code: string, error: unknown): Error {
  // The message is removed first, since one of its lines may look like a frame.
  const stack = error instanceof Error ? (error.stack ?? '').replace(error.message, '') : '';
  const frames = stack.split('\n').filter((line) => /^\s+at /.test(line));
  return Object.assign(new Error(code), { stack: [`Error: ${code}`, ...frames].join('\n') });
}
