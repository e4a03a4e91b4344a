import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create sequence notice_numbers;
    create table notices (
      id uuid primary key,
      reference text not null unique,
      member_id uuid not null references members,
      firm_id text collate "C" not null references businesses,
      kind text not null check (kind in ('dormancy', 'resumption')),
      effective_date date not null,
      reason text,
      status text not null default 'submitted'
        check (status in ('submitted', 'accepted', 'rejected')),
      note text,
      submitted_at timestamptz not null default now(),
      decided_at timestamptz
    );
    create unique index on notices (firm_id) where status = 'submitted';
    create index on notices (firm_id);
    create index on notices (member_id, submitted_at desc, id);
    create index on notices (submitted_at desc, id);

    create sequence record_sheet_numbers;
    create table record_sheets (
      reference text primary key,
      content jsonb not null
    );
  `.execute(database);
}
