import { sql } from 'kysely';

/** Rows of sealed packs without files or signatures, for tests that need more packs than are worth sealing. */
export async function insertPackRows(user, packCount) {
  const now = user.server.clock.now();
  await sql`
    insert into packs (id, user_id, state, profile, manifest_sha256, title, captions, search_text,
      photo_count, video_count, captured_start, submitted_at, sealed_at, expires_at)
    select gen_random_uuid(), ${user.id}, 'sealed', 'quick', '', 'Pack ' || ordinal, '{}', '',
      1, 0, ${now.toISOString()}, ${now}, ${now}, ${now}::timestamptz + 14 * interval '24 hours'
    from generate_series(1, ${packCount}::integer) as ordinal
  `.execute(user.server.database);
}
