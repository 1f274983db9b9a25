const MAX_ITEM_COUNT = 4;

/** "A", "A and B", "A, B and C", or "A, B, C and 5 more". */
export function formatList(items: string[]): string {
  const namedCount = MAX_ITEM_COUNT - 1;
  const parts =
    items.length > MAX_ITEM_COUNT
      ? [...items.slice(0, namedCount), `${items.length - namedCount} more`]
      : items;
  return parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}` : parts.join('');
}

/** "1 photo" or "2 photos". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
