import { type Kysely, sql } from 'kysely'

async function createSearchIndexes(database: Kysely<unknown>) {
  await sql`
    create extension if not exists pg_trgm;

    -- Every search scans the pending list, whose default limit is 4096 kB.
    create index on users using gin (search_name gin_trgm_ops)
      with (gin_pending_list_limit = 128);
    create index on orders using gin (search_text gin_trgm_ops)
      with (gin_pending_list_limit = 128);
  `.execute(database)
}

async function createCoveringIndexes(database: Kysely<unknown>) {
  await sql`
    drop index orders_created_at_id_idx;
    create index orders_created_at_id_idx on orders (created_at, id) include (
      location_id, payment_status, subtotal_cents, tax_cents, tip_cents,
      total_cents
    );

    drop index ledger_entries_created_at_idx;
    create index on ledger_entries (reason, created_at) include (delta);

    -- Index-only scans need vacuumed pages; the default leaves the newest 20%.
    alter table orders set (autovacuum_vacuum_insert_scale_factor = 0.01);
    alter table ledger_entries set (autovacuum_vacuum_insert_scale_factor = 0.01);
  `.execute(database)
}

/** A completed order never changes its lines, so they are extracted once. */
async function createOrderLineTable(database: Kysely<unknown>) {
  await sql`
    create view order_lines as
    select orders.id as order_id, status, location_id, created_at,
      "itemId" as item_id, qty, "unitCents" as unit_cents,
      "menuPriceCents" as menu_price_cents, "isReward" as is_reward
    from orders, jsonb_to_recordset(lines) as line (
      "itemId" uuid, qty int, "unitCents" int,
      "menuPriceCents" int, "isReward" boolean
    );

    create function copy_order_lines() returns trigger as $$
    begin
      insert into completed_order_lines
      select * from order_lines where order_id = new.id;
      return null;
    end
    $$ language plpgsql;

    create trigger copy_lines_on_insert after insert on orders
    for each row when (new.status = 'completed')
    execute function copy_order_lines();

    create trigger copy_lines_on_update after update on orders
    for each row when (new.status = 'completed' and old.status <> 'completed')
    execute function copy_order_lines();

    create table completed_order_lines as
    select * from order_lines where status = 'completed' order by created_at;
    create index on completed_order_lines (created_at);
  `.execute(database)
}

export async function up(database: Kysely<unknown>): Promise<void> {
  await createSearchIndexes(database)
  await createCoveringIndexes(database)
  await createOrderLineTable(database)
}
