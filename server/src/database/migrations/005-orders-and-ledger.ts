import { type Kysely, sql } from 'kysely'

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table order_counters (
      location_id uuid references locations,
      local_date date,
      last_number integer not null,
      primary key (location_id, local_date)
    );

    create table orders (
      id uuid primary key default gen_random_uuid(),
      number integer not null check (number > 0),
      user_id uuid references users,
      idempotency_key text not null,
      request_hash text not null,
      location_id uuid not null references locations,
      location_name text not null,
      location_address text not null,
      mode text not null check (mode in ('pickup', 'dineIn', 'downstairs')),
      table_number integer check (table_number between 1 and 99),
      -- An immutable copy of names, options and prices, always read whole.
      lines jsonb not null check (jsonb_array_length(lines) > 0),
      search_text text not null,
      tax_rate numeric not null,
      subtotal_cents integer not null check (subtotal_cents >= 0),
      tax_cents integer not null check (tax_cents >= 0),
      tip_cents integer not null check (tip_cents >= 0),
      total_cents integer not null,
      coins_earned integer not null check (coins_earned >= 0),
      coins_spent integer not null check (coins_spent >= 0),
      status text not null check (status in (
        'pendingPayment', 'paid', 'preparing', 'ready', 'completed', 'cancelled'
      )),
      status_expires_at timestamptz(3),
      prep_minutes integer check (prep_minutes between 1 and 120),
      ready_at timestamptz(3),
      cancel_reason text,
      payment_status text not null check (payment_status in (
        'notRequired', 'pending', 'approved', 'declined', 'notCharged'
      )),
      payment_method text
        check (payment_method in ('wallet', 'card', 'savedCard')),
      payment_ref text,
      card_brand text,
      card_last4 text,
      created_at timestamptz(3) not null,
      paid_at timestamptz(3),
      accepted_at timestamptz(3),
      marked_ready_at timestamptz(3),
      completed_at timestamptz(3),
      cancelled_at timestamptz(3),
      unique (user_id, idempotency_key),
      check (total_cents = subtotal_cents + tax_cents + tip_cents),
      check ((mode = 'dineIn') = (table_number is not null)),
      check ((payment_status = 'notRequired') = (total_cents = 0)),
      check ((payment_status = 'approved') = (payment_ref is not null)),
      check ((status = 'cancelled') = (cancelled_at is not null)),
      check (
        status in ('pendingPayment', 'cancelled')
        or payment_status in ('approved', 'notRequired')
      )
    );
    create index on orders (user_id, created_at, id);
    create index on orders (user_id, status, created_at, id);
    create index on orders (created_at, id);
    create index on orders (number, created_at);
    create index on orders (location_id, created_at)
      where status in ('paid', 'preparing', 'ready');
    create index on orders (status_expires_at)
      where status_expires_at is not null;

    -- The recovery job of a charge; deleted once its outcome is definite.
    create table pending_charges (
      order_id uuid primary key references orders,
      token text not null,
      should_save_card boolean not null,
      saved_card jsonb,
      attempt_count integer not null default 0,
      next_attempt_at timestamptz(3) not null
    );

    create table refunds (
      order_id uuid primary key references orders,
      status text not null check (status in ('pending', 'done', 'failed')),
      amount_cents integer not null check (amount_cents >= 0),
      reason text not null,
      idempotency_key uuid not null default gen_random_uuid(),
      attempt_count integer not null default 0,
      next_attempt_at timestamptz(3),
      failure_message text,
      requested_at timestamptz(3) not null,
      settled_at timestamptz(3),
      check ((status = 'pending') = (next_attempt_at is not null))
    );
    create index on refunds (settled_at);
    create index on refunds (status, next_attempt_at) where status <> 'done';

    create table saved_cards (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users,
      processor_token text not null,
      brand text not null,
      last4 text not null,
      exp_month integer not null check (exp_month between 1 and 12),
      exp_year integer not null,
      created_at timestamptz(3) not null
    );
    create index on saved_cards (user_id);

    create table ledger_entries (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users,
      delta integer not null check (delta <> 0),
      kind text not null check (kind in (
        'earn', 'redeem', 'giftOut', 'giftIn', 'referral', 'refund', 'adjustment'
      )),
      reason text not null,
      note text,
      order_id uuid references orders,
      gift_id uuid references gifts,
      location_id uuid references locations,
      created_at timestamptz(3) not null
    );
    create index on ledger_entries (user_id, created_at, id);
    create index on ledger_entries (created_at);
    create unique index on ledger_entries (order_id, user_id, reason)
      where order_id is not null;
    create unique index on ledger_entries (gift_id, reason)
      where gift_id is not null;
  `.execute(database)
}
