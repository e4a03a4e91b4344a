import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table businesses (
      id text collate "C" primary key,
      serial_id integer generated always as identity unique,
      name text not null,
      sort_key text collate "C" not null default '',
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
    create index businesses_name_order on businesses (sort_key, id) where listed;

    create table business_changes (
      sequence_number bigint generated always as identity primary key,
      id uuid not null unique default gen_random_uuid(),
      serial_ids integer[] not null
    );
  `.execute(database);
}
