import type { Link } from '@photo-proof/api';
import type { LinksTable } from '../../database/pack-tables';
import type { Dependencies } from '../../dependencies';
import type { Settings } from '../../settings/settings';
import { getVerifyUrl } from './slugs';

export type LinkTarget = { pack_id: string } | { collection_id: string };

export function toLink(settings: Settings, { slug, label, capture_indexes, created_at }: LinksTable): Link {
  return {
    slug,
    verify_url: getVerifyUrl(settings, slug),
    label,
    capture_indexes,
    created_at: created_at.toISOString(),
  };
}

/** Oldest first. The caller has checked that it may read `target`. */
export async function listLinks(
  { database, settings }: Pick<Dependencies, 'database' | 'settings'>,
  target: LinkTarget,
): Promise<Link[]> {
  const rows = await database
    .selectFrom('links')
    .selectAll()
    .where((builder) => builder.and(target))
    .orderBy('created_at')
    .execute();
  return rows.map((row) => toLink(settings, row));
}
