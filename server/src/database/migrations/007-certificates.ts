import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table certificate_batches (
      id bigint generated always as identity primary key,
      merkle_root text not null,
      signed_transaction jsonb,
      status text not null default 'pending' check (status in ('pending', 'confirmed', 'failed')),
      block_number bigint,
      check ((status = 'confirmed') = (block_number is not null))
    );
    -- Two pending transactions could share a nonce.
    create unique index on certificate_batches (status) where status = 'pending';

    create table certificates (
      id uuid primary key default gen_random_uuid(),
      sha256 text collate "C" not null unique,
      certified_at timestamptz not null default now(),
      batch_id bigint references certificate_batches on delete set null,
      merkle_path text[] not null default '{}'
    );
    create index on certificates (batch_id) where batch_id is not null;
    create index on certificates (certified_at) where batch_id is null;
  `.execute(database);
}
