import { type Kysely, sql } from 'kysely'

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table locations
      add column is_archived boolean not null default false;

    create table staff_requests (
      staff_id uuid references staff_accounts,
      key_hash text,
      request_hash text not null,
      record_id uuid not null,
      primary key (staff_id, key_hash)
    );
  `.execute(database)
}
