import { TEXT_LIMITS } from '@photo-proof/protocol/signing';
import { cleanText } from '../../text/clean-text';

const PART_SUFFIX = / \(part (\d{1,3})\)$/;

/** The title of the pack that continues `title`: "Roof", "Roof (part 2)", "Roof (part 3)". */
export function getNextTitle(title: string | null): string | null {
  if (title === null) return null;
  const suffix = ` (part ${Number(PART_SUFFIX.exec(title)?.[1] ?? 1) + 1})`;
  return (cleanText(title.replace(PART_SUFFIX, ''), TEXT_LIMITS.title - suffix.length) ?? '') + suffix;
}
