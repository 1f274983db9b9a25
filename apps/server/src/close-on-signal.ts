/** Runs `close` once, then exits. A repeated signal is ignored, since npm forwards the terminal's Ctrl-C. */
export function closeOnSignal(close: () => Promise<void>): void {
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      closing ??= close().then(() => process.exit(0));
    });
  }
}
