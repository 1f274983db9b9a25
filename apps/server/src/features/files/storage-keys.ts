/** Every file of a pack, derived ones included, is directly below this directory. */
export function getPackDirectory(packId: string): string {
  return `packs/${packId}`;
}

export function getOriginalKey(packId: string, index: number): string {
  return `${getPackDirectory(packId)}/${index}`;
}
