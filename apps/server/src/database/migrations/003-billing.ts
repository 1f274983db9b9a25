export const BILLING_MIGRATION = `
  alter table users
    add plan_periods jsonb not null default '[]',
    add reminded_at timestamptz;

  -- The quota counts deleted packs too, which the vault's index leaves out.
  create index on packs (user_id, sealed_at) where sealed_at is not null;

  create table checkouts (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    reference text not null unique,
    kind text not null,
    tier text,
    billing_period text,
    pack_id uuid references packs on delete cascade,
    years integer,
    amount numeric not null,
    currency text not null,
    created_at timestamptz not null,
    pending_since timestamptz not null,
    due_at timestamptz not null,
    cancelled_at timestamptz,
    paid_at timestamptz,
    refunded_at timestamptz,
    is_undeliverable boolean not null default false,
    check (
      kind = 'plan' and num_nulls(tier, billing_period) = 0 and num_nonnulls(pack_id, years) = 0
      or kind = 'archival' and num_nulls(pack_id, years) = 0 and num_nonnulls(tier, billing_period) = 0
    )
  );
  create index on checkouts (user_id, due_at);
  create index on checkouts (pack_id) where pack_id is not null;

  create table plan_events (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    kind text not null,
    tier text,
    billing_period text,
    occurred_at timestamptz not null,
    check (
      kind = 'plan_changed' and num_nulls(tier, billing_period) = 0
      or kind = 'plan_cancelled' and num_nonnulls(tier, billing_period) = 0
    )
  );
  create unique index on plan_events (user_id, occurred_at, coalesce(tier, ''), coalesce(billing_period, ''));
`;
