import { sql } from 'kysely';

export const duty = sql`
  -- A row is a person on duty. It goes with its session, and their position goes with it.
  create table duties (
    staff_id bigint primary key references staff,
    session_id uuid not null references sessions on delete cascade,
    last_lat double precision,
    last_lon double precision,
    last_seen_at timestamptz
  );
`;
