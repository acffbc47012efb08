import { sql } from 'kysely';

export const auth = sql`
  create table passkeys (
    id bigint generated always as identity primary key,
    staff_id bigint not null references staff,
    credential_id text not null unique,
    public_key bytea not null,
    counter bigint not null,
    name text not null,
    created_at timestamptz not null,
    last_used_at timestamptz
  );
  create index on passkeys (staff_id);

  create table sessions (
    id uuid primary key default gen_random_uuid(),
    staff_id bigint not null references staff,
    passkey_id bigint references passkeys on delete set null,
    expires_at timestamptz not null
  );
  create index on sessions (staff_id);

  create table enrolment_codes (
    staff_id bigint primary key references staff,
    code_hash text not null,
    tries integer not null,
    expires_at timestamptz not null
  );

  create table challenges (
    challenge text primary key,
    staff_id bigint not null references staff,
    purpose text not null check (purpose in ('sign_in', 'enrol', 'add_passkey')),
    expires_at timestamptz not null
  );

  -- The columns are those that rate-limiter-flexible expects. "expire" is in epoch milliseconds.
  create unlogged table rate_limits (
    key text primary key,
    points integer not null default 0,
    expire bigint
  );
`;
