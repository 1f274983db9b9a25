const ERASE_LINE = '\r\x1b[2K';

export function showProgress(hashedCount: number, totalCount: number): void {
  if (process.stderr.isTTY)
    process.stderr.write(`${ERASE_LINE}Checked ${hashedCount} of ${totalCount} files`);
}

export function clearProgress(): void {
  if (process.stderr.isTTY) process.stderr.write(ERASE_LINE);
}
