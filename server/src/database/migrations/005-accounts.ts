import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table members (
      id uuid primary key default gen_random_uuid(),
      record_id text collate "C" not null,
      email text collate "C" not null,
      display_name text not null,
      push_enabled boolean not null default true,
      created_at timestamptz not null default now(),
      removed_at timestamptz,
      -- Unlike a unique index, this is checked after the statement, so addresses can be swapped.
      exclude (email with =) where (removed_at is null) deferrable
    );
    create unique index on members (record_id) where removed_at is null;

    create table memberships (
      member_id uuid not null references members,
      firm_id text collate "C" not null references businesses,
      membership_no text not null,
      can_file boolean not null,
      primary key (member_id, firm_id)
    );
    create index on memberships (firm_id);

    create table sign_in_codes (
      id uuid primary key default gen_random_uuid(),
      interaction_id text not null,
      email text collate "C" not null,
      member_id uuid references members,
      code_hash text,
      attempt_count integer not null default 0,
      created_at timestamptz not null default clock_timestamp()
    );
    create index on sign_in_codes (interaction_id);
    create index on sign_in_codes (email);

    create table grants (
      id uuid primary key default gen_random_uuid(),
      member_id uuid not null references members,
      language text not null,
      expires_at timestamptz not null
    );
    create index on grants (member_id);

    create table oidc_records (
      model text not null,
      id_hash text collate "C" not null,
      -- Not jsonb, which rejects the NUL that a request parameter may hold.
      payload json not null,
      grant_id uuid references grants on delete cascade,
      rotation_count integer not null,
      consumed_at timestamptz,
      expires_at timestamptz not null,
      primary key (id_hash, model)
    );
    create index on oidc_records (grant_id);
    create index on oidc_records (expires_at);

    create table signing_keys (
      is_singleton boolean primary key default true check (is_singleton),
      private_jwk jsonb not null
    );

    create table push_tokens (
      id uuid primary key default gen_random_uuid(),
      token text collate "C" not null unique,
      platform text not null check (platform in ('ios', 'android')),
      grant_id uuid not null references grants on delete cascade,
      updated_at timestamptz not null default now()
    );
    create index on push_tokens (grant_id);
  `.execute(database);
}
