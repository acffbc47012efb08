import { sql } from 'kysely';

export const auth = sql`
  create table sessions (
    id uuid primary key default gen_random_uuid(),
    staff_id bigint not null references staff,
    expires_at timestamptz not null
  );
  create index on sessions (staff_id);
`;
