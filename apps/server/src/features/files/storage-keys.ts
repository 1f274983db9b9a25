/** Every file of a pack, derived ones included, is directly below this directory. */
export function getPackDirectory(packId: string): string {
  return `packs/${packId}`;
}

/**
 * The hash is part of the key because a writer that has lost its database lock can still reach the storage.
 * Its late write or deletion of a replaced capture then cannot touch the file that was sealed at that index.
 */
export function getOriginalKey(packId: string, { index, sha256 }: { index: number; sha256: string }): string {
  return `${getPackDirectory(packId)}/${index}-${sha256}`;
}
