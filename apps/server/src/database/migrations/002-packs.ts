export const PACKS_MIGRATION = `
  create extension if not exists pg_trgm;
  create extension if not exists btree_gin;

  create table trust_entries (
    kind text not null,
    fingerprint text not null,
    der_base64 text,
    listed_at timestamptz not null,
    retired_at timestamptz,
    primary key (kind, fingerprint)
  );

  create table attestation_challenges (
    challenge text primary key,
    user_id uuid not null references users on delete cascade,
    expires_at timestamptz not null
  );
  create index on attestation_challenges (user_id);

  create table device_keys (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    public_key_spki text not null,
    attestation_chain text[] not null,
    attestation_challenge text not null,
    registered_at timestamptz not null,
    unique (user_id, public_key_spki)
  );

  create table collections (
    id uuid primary key,
    user_id uuid not null references users on delete cascade,
    name text not null,
    created_at timestamptz not null
  );
  create index on collections (user_id, created_at);

  create table packs (
    id uuid primary key,
    user_id uuid not null references users on delete cascade,
    state text not null check (state in ('pending', 'sealed', 'expired', 'deleted')),
    profile text not null,
    manifest_sha256 text not null,
    -- Signed JSON is text: jsonb would rewrite it. Base64 and hex do not repay compression.
    submission_json text,
    pack_json text,
    title text,
    note text,
    captions text[] not null,
    search_text text not null,
    photo_count integer not null,
    video_count integer not null,
    first_photo_index integer,
    collection_id uuid references collections on delete set null,
    collection_search_text text not null default '',
    first_slug text,
    verdict text,
    warnings jsonb,
    captured_start text not null,
    submitted_at timestamptz not null,
    sealed_at timestamptz,
    expires_at timestamptz,
    archival_until timestamptz,
    available_until timestamptz generated always as (greatest(expires_at, archival_until)) stored
  );
  alter table packs alter submission_json set storage external, alter pack_json set storage external;
  create index on packs (user_id, state);
  create index on packs (user_id, sealed_at desc, id desc) where state in ('sealed', 'expired');
  create index on packs (user_id, available_until) where state = 'sealed';
  create index on packs (available_until) where state = 'sealed';
  create index on packs (submitted_at) where state = 'pending';
  create index on packs (collection_id) where collection_id is not null;
  create index on packs using gin (user_id, (search_text || ' ' || collection_search_text) gin_trgm_ops)
    with (gin_pending_list_limit = 256) where state = 'sealed';
  -- Without these, the planner takes every word for a rare one, and sorts all the packs that have it.
  create statistics packs_search_statistics on (search_text || ' ' || collection_search_text) from packs;

  create table captures (
    pack_id uuid not null references packs on delete cascade,
    index integer not null,
    mime text not null,
    bytes integer not null,
    sha256 text not null,
    uploaded_at timestamptz,
    primary key (pack_id, index)
  );
  create index on captures using hash (sha256);

  create table integrity_decodes (
    pack_id uuid not null references packs on delete cascade,
    token_sha256 text not null,
    verdict_json text,
    started_at timestamptz not null,
    primary key (pack_id, token_sha256)
  );

  create table timestamp_tokens (
    pack_id uuid not null references packs on delete cascade,
    authority_url text not null,
    token text not null,
    primary key (pack_id, authority_url)
  );

  create table links (
    slug text primary key,
    user_id uuid not null references users on delete cascade,
    pack_id uuid references packs on delete cascade,
    collection_id uuid references collections on delete cascade,
    capture_indexes integer[],
    label text,
    created_at timestamptz not null,
    check (num_nonnulls(pack_id, collection_id) = 1)
  );
  create index on links (user_id);
  create index on links (pack_id);
  create index on links (collection_id) where collection_id is not null;

  -- No foreign key: the row outlives the pack and the account until the files are gone.
  create table file_deletions (
    pack_id uuid primary key,
    requested_at timestamptz not null
  );
`;
