import { type Kysely, sql } from 'kysely'

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table staff_accounts (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      name text not null,
      role text not null check (role in ('barista', 'owner')),
      password_hash text not null,
      created_at timestamptz(3) not null,
      disabled_at timestamptz(3)
    );

    create table staff_sessions (
      token_hash text primary key,
      staff_id uuid not null references staff_accounts,
      created_at timestamptz(3) not null,
      expires_at timestamptz(3) not null
    );
    create index on staff_sessions (staff_id);

    create table staff_sign_in_failures (
      id uuid primary key default gen_random_uuid(),
      email text not null,
      address text not null,
      created_at timestamptz(3) not null
    );
    create index on staff_sign_in_failures (email);
    create index on staff_sign_in_failures (address);

    create table audit_entries (
      id uuid primary key default gen_random_uuid(),
      staff_id uuid not null references staff_accounts,
      action text not null,
      subject_id uuid,
      summary text not null,
      created_at timestamptz(3) not null
    );
    create index on audit_entries (created_at, id);
    create index on audit_entries (staff_id, created_at, id);
    create index on audit_entries (subject_id);

    create table counter_purchases (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users,
      location_id uuid not null references locations,
      staff_id uuid not null references staff_accounts,
      receipt_number text not null,
      amount_cents integer not null check (amount_cents > 0),
      coins_earned integer not null check (coins_earned >= 0),
      created_at timestamptz(3) not null,
      unique (location_id, receipt_number)
    );
    create index on counter_purchases (user_id, created_at);
  `.execute(database)
}
