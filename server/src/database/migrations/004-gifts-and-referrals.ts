import { type Kysely, sql } from 'kysely'

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table gifts (
      id uuid primary key default gen_random_uuid(),
      from_user_id uuid not null references users,
      to_user_id uuid references users check (to_user_id <> from_user_id),
      to_phone text,
      amount integer not null check (amount > 0),
      message text,
      status text not null
        check (status in ('sent', 'held', 'claimed', 'expired')),
      idempotency_key text not null,
      created_at timestamptz(3) not null,
      claimed_at timestamptz(3),
      expires_at timestamptz(3),
      seen_at timestamptz(3),
      unique (from_user_id, idempotency_key),
      check ((status in ('sent', 'claimed')) = (to_user_id is not null)),
      check (status <> 'held' or (to_phone is not null and expires_at is not null))
    );
    create index on gifts (from_user_id, created_at, id);
    create index on gifts (to_user_id, created_at, id);
    create index on gifts (to_phone);
    create index on gifts (expires_at) where status = 'held';

    create table referrals (
      id uuid primary key default gen_random_uuid(),
      referrer_id uuid not null references users,
      referee_id uuid not null unique references users,
      referee_phone_hash text not null unique,
      status text not null check (status in ('joined', 'qualified')),
      created_at timestamptz(3) not null,
      rewarded_at timestamptz(3),
      check (referrer_id <> referee_id),
      check ((status = 'qualified') = (rewarded_at is not null))
    );
    create index on referrals (referrer_id);
  `.execute(database)
}
