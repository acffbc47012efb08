import { sql } from 'kysely';

export const work = sql`
  create table batches (
    id bigint generated always as identity primary key,
    type text not null check (type in ('charging', 'maintenance', 'collection')),
    unit_id bigint not null references units,
    assignee_id bigint references staff,
    status text not null check (status in ('draft', 'active', 'completed', 'cancelled')),
    created_by bigint not null references staff,
    created_at timestamptz not null
  );

  create table batch_items (
    id bigint generated always as identity primary key,
    batch_id bigint not null references batches,
    vehicle_id bigint not null references vehicles,
    "order" integer not null,
    state text not null default 'pending' check (state in ('pending', 'done', 'skipped')),
    skip_reason text,
    done_at timestamptz,
    unique (batch_id, vehicle_id)
  );

  create table tasks (
    id bigint generated always as identity primary key,
    vehicle_id bigint not null references vehicles,
    type text not null check (type in ('charge', 'repair', 'collect', 'redeploy', 'inspect')),
    unit_id bigint not null references units,
    zone_id bigint references zones on delete set null,
    assignee_id bigint references staff,
    status text not null default 'open'
      check (status in ('open', 'accepted', 'in_progress', 'done', 'cancelled')),
    due_at timestamptz,
    batch_id bigint references batches,
    created_at timestamptz not null default now(),
    closed_at timestamptz,
    check ((closed_at is not null) = (status in ('done', 'cancelled')))
  );
  create unique index tasks_one_open on tasks (vehicle_id, type) where closed_at is null;
  create index on tasks (assignee_id) where closed_at is null;
`;
