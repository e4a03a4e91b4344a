import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table members (
      id text collate "C" primary key,
      email text not null,
      display_name text not null,
      push_enabled boolean not null default true,
      created_at timestamptz not null default now()
    );

    create table memberships (
      member_id text collate "C" not null references members on delete cascade,
      firm_id text collate "C" not null references businesses,
      membership_no text not null,
      can_file boolean not null,
      primary key (member_id, firm_id)
    );
    create index on memberships (firm_id);
  `.execute(database);
}
