import { type Kysely, sql } from 'kysely'

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- The default counts each existing session as used at this migration.
    alter table member_sessions
      add column last_used_at timestamptz(3) not null default now();

    alter table users add column push_session_hash text;

    -- Lets the sweep delete a picture that no item and no order shows.
    alter table pictures add column last_used_at timestamptz(3);
  `.execute(database)
}
