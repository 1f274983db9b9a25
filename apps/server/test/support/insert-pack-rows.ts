import { sql } from 'kysely';

/** Rows of sealed Free packs without files, links or signatures: far faster than sealing. */
export async function insertPackRows(user, packCount) {
  const now = user.server.clock.now();
  const { rows } = await sql`
    insert into packs (id, user_id, state, profile, manifest_sha256, title, captions, search_text,
      photo_count, video_count, captured_start, submitted_at, sealed_at, expires_at)
    select gen_random_uuid(), ${user.id}, 'sealed', 'quick', '', 'Pack ' || ordinal, '{}', '',
      1, 0, ${now.toISOString()}, ${now}, ${now}, ${now}::timestamptz + 14 * interval '24 hours'
    from generate_series(1, ${packCount}::integer) as ordinal
    returning id
  `.execute(user.server.database);
  return rows;
}
