import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table events (
      id text collate "C" primary key,
      title text not null,
      starts_at timestamptz not null,
      ends_at timestamptz not null,
      venue text not null,
      description text not null,
      registration_url text
    );
    create index on events (ends_at);
    create index on events (starts_at, id);

    create table news (
      id text collate "C" primary key,
      title text not null,
      published_at timestamptz not null,
      body text not null,
      sanitised_body text not null,
      url text not null
    );
    create index on news (published_at desc, id);
  `.execute(database);
}
