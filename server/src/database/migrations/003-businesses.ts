import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table businesses (
      id text collate "C" primary key,
      name text not null,
      trades text[] not null,
      street text not null,
      postcode text not null,
      town text not null,
      district text not null,
      legal_form text not null,
      phone text,
      dial text,
      email text,
      website text,
      lat double precision,
      lng double precision,
      status text not null default 'active' check (status in ('active', 'dormant')),
      status_since date,
      listed boolean not null default true,
      updated_at timestamptz not null default now()
    );
  `.execute(database);
}
