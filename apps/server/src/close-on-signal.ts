/** Within the 30 s that Kubernetes allows before SIGKILL, and after the timeout of `drainRequests`. */
const CLOSE_TIMEOUT_MS = 28_000;

/** Runs `close` once, then exits. A repeated signal is ignored, since npm forwards the terminal's Ctrl-C. */
export function closeOnSignal(close: () => Promise<void>): void {
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      closing ??= close().then(() => process.exit(0));
      setTimeout(() => process.exit(1), CLOSE_TIMEOUT_MS);
    });
  }
}
