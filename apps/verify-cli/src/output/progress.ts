const ERASE_LINE = '\r\x1b[2K';

export function showProgress(hashedCount: number, totalCount: number): void {
  if (process.stderr.isTTY)
    process.stderr.write(`${ERASE_LINE}Checking file ${hashedCount + 1} of ${totalCount}`);
}

export function clearProgress(): void {
  if (process.stderr.isTTY) process.stderr.write(ERASE_LINE);
}
