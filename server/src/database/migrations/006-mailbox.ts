import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table threads (
      id uuid primary key,
      member_id uuid not null references members,
      subject text not null,
      topic text not null,
      state text not null default 'open' check (state in ('open', 'closed')),
      last_message_at timestamptz not null default now(),
      snippet text not null default '',
      is_answered boolean not null default false,
      unread_count integer not null default 0
    );
    create index on threads (member_id, last_message_at desc, id);
    create index on threads (last_message_at desc, id);
    create index on threads (last_message_at desc, id) where state = 'open' and not is_answered;

    create table messages (
      id uuid primary key,
      thread_id uuid not null references threads,
      sequence_number bigint generated always as identity,
      sender text not null check (sender in ('member', 'chamber', 'portal')),
      body text not null,
      content_hash text not null,
      sent_at timestamptz not null default clock_timestamp(),
      read_at timestamptz
    );
    create index on messages (thread_id, sequence_number);

    create table attachments (
      id uuid primary key default gen_random_uuid(),
      message_id uuid not null references messages,
      position integer not null,
      name text not null,
      mime_type text not null,
      size_bytes integer not null,
      content bytea not null,
      unique (message_id, position)
    );
    -- Uncompressed storage lets substring() read one chunk of a download without the rest.
    alter table attachments alter column content set storage external;
  `.execute(database);
}
