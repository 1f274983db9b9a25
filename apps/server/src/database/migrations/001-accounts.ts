export const ACCOUNTS_MIGRATION = `
  -- A row exists only once its address is verified.
  create table users (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    password_hash text,
    google_subject text unique,
    created_at timestamptz not null
  );

  create table sessions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    kind text not null check (kind in ('app', 'web')),
    secret_hash text not null unique,
    refresh_token_hash text,
    expires_at timestamptz not null,
    check ((kind = 'app') = (refresh_token_hash is not null))
  );
  create index on sessions (user_id);
  create index on sessions (expires_at);

  create table email_codes (
    id uuid primary key,
    email text not null,
    purpose text not null check (purpose in ('sign_up', 'sign_in', 'password_reset')),
    code_hash text,
    attempt_count integer not null,
    expires_at timestamptz not null,
    unique (email, purpose)
  );

  -- email_codes cannot reference users, since an address without an account has rows too.
  create function delete_email_codes() returns trigger language plpgsql as $$
    begin
      delete from email_codes where email = old.email;
      return null;
    end
  $$;
  create trigger delete_email_codes after delete on users for each row execute function delete_email_codes();

  create table queued_mails (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    recipient text not null,
    subject text not null,
    body text not null,
    attempt_count integer not null default 0
  );
  create index on queued_mails (user_id);

  -- Unlogged, so that counting never waits for the disk. A database crash resets the counts.
  create unlogged table rate_limits (
    key text primary key,
    count integer not null,
    expires_at timestamptz not null
  );

  create table revocation_list (
    is_singleton boolean primary key default true check (is_singleton),
    etag text,
    checked_at timestamptz not null,
    fresh_until timestamptz not null
  );

  create table revoked_serials (
    serial text primary key
  );
`;
