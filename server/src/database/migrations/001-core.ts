import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table revisions (
      name text primary key,
      revision uuid not null default gen_random_uuid()
    );
    insert into revisions (name) values ('contacts'), ('businesses');

    create table chamber_profile (
      is_singleton boolean primary key default true check (is_singleton),
      profile jsonb not null
    );

    create table synonyms (
      kind text primary key check (kind in ('topics', 'trades')),
      groups jsonb not null default '[]'
    );
    insert into synonyms (kind) values ('topics'), ('trades');
  `.execute(database);
}
