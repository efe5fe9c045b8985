import { type Kysely, sql } from 'kysely'

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- A deleted account keeps an anonymous row, so its ledger stays intact.
    create table users (
      id uuid primary key default gen_random_uuid(),
      phone text,
      name text,
      search_name text,
      member_code text not null unique check (member_code ~ '^[0-9]{12}$'),
      referral_code text not null unique check (length(referral_code) = 8),
      referred_by uuid references users check (referred_by <> id),
      coin_balance integer not null default 0,
      lifetime_coins integer not null default 0 check (lifetime_coins >= 0),
      push_token text,
      push_platform text check (push_platform in ('ios', 'android', 'web')),
      notifications_enabled boolean not null default true,
      created_at timestamptz(3) not null,
      deleted_at timestamptz(3),
      check ((phone is null) = (deleted_at is not null))
    );
    -- Partial, or updating these columns would block foreign key checks.
    create unique index on users (phone) where phone is not null;
    create unique index on users (push_token) where push_token is not null;

    create table member_sessions (
      token_hash text primary key,
      user_id uuid not null references users,
      created_at timestamptz(3) not null
    );
    create index on member_sessions (user_id);

    create table sign_in_codes (
      id bigint primary key generated always as identity,
      phone_hash text not null,
      address_hash text not null,
      code_hash text not null,
      delivery_failed boolean not null default false,
      wrong_attempt_count integer not null default 0,
      created_at timestamptz(3) not null,
      expires_at timestamptz(3) not null,
      used_at timestamptz(3)
    );
    create index on sign_in_codes (phone_hash, created_at);
    create index on sign_in_codes (address_hash, created_at);
    create index on sign_in_codes (created_at);

    create table sign_in_failures (
      id bigint primary key generated always as identity,
      phone_hash text not null,
      created_at timestamptz(3) not null
    );
    create index on sign_in_failures (phone_hash, created_at);
    create index on sign_in_failures (created_at);
  `.execute(database)
}
