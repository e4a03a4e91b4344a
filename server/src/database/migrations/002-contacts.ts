import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table contacts (
      id text collate "C" primary key,
      name text not null,
      given_name text not null,
      family_name text not null,
      role text not null,
      department text not null,
      topics text[] not null,
      keywords text[] not null,
      phone text not null,
      email text not null,
      office_hours text not null,
      photo_url text,
      updated_at timestamptz not null default now()
    );
  `.execute(database);
}
