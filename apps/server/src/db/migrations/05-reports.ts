import { sql } from 'kysely';

export const reports = sql`
  create table reports (
    id uuid primary key default gen_random_uuid(),
    vehicle_id bigint not null references vehicles,
    category text not null
      check (category in ('brake', 'tyre', 'lights', 'body_damage', 'display', 'battery', 'other')),
    severity text not null check (severity in ('low', 'medium', 'high')),
    description text not null default '',
    lat double precision,
    lon double precision,
    address text,
    staff_id bigint not null references staff,
    session_id uuid,
    status text not null default 'open' check (status in ('open', 'in_progress', 'resolved')),
    created_at timestamptz not null default now(),
    resolved_at timestamptz,
    reopened_at timestamptz,
    check ((resolved_at is not null) = (status = 'resolved'))
  );
  create index on reports (vehicle_id, created_at);
  create index on reports (created_at, id);
  create index on reports (created_at, id) include (vehicle_id) where resolved_at is null;

  -- Each start, resolution and reopening.
  create table report_steps (
    id bigint generated always as identity primary key,
    report_id uuid not null references reports,
    status text not null check (status in ('open', 'in_progress', 'resolved')),
    staff_id bigint not null references staff,
    note text,
    at timestamptz not null
  );
  create index on report_steps (report_id);

  create table photos (
    id uuid primary key,
    storage_id uuid not null default gen_random_uuid(),
    staff_id bigint not null references staff,
    report_id uuid references reports,
    "order" smallint,
    width integer not null,
    height integer not null,
    size_bytes integer not null,
    stored boolean not null default false,
    wanted_at timestamptz not null
  );
  create index on photos (report_id, "order");
`;
