import { type Kysely, sql } from 'kysely'

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create index on orders (location_id, cancelled_at)
      where cancelled_at is not null;
  `.execute(database)
}
