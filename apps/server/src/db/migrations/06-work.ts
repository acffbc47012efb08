import { sql } from 'kysely';

export const work = sql`
  create table batches (
    id bigint generated always as identity primary key,
    type text not null
      check (type in ('charging', 'maintenance', 'collection', 'redeployment', 'inspection')),
    unit_id bigint not null references units,
    assignee_id bigint references staff,
    status text not null check (status in ('draft', 'active', 'completed', 'cancelled')),
    due_at timestamptz,
    created_by bigint not null references staff,
    created_at timestamptz not null,
    unique (status, id)
  );
  create index on batches (unit_id, id);
  create index on batches (assignee_id, id);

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
    note text,
    origin text not null default 'lead' check (origin in ('lead', 'batch', 'rule')),
    created_at timestamptz not null default now(),
    closed_at timestamptz,
    closed_by bigint references staff,
    close_reason text,
    cause_ended boolean not null default false,
    check ((closed_at is not null) = (status in ('done', 'cancelled')))
  );
  create unique index tasks_one_open on tasks (vehicle_id, type) where closed_at is null;
  create index on tasks (assignee_id) where closed_at is null;
  create index on tasks (unit_id) where closed_at is null;
  create index on tasks (batch_id) where closed_at is null;
  create index on tasks (due_at, id) where closed_at is null;
  create index on tasks (closed_at) where status = 'done';
  create index on tasks (type, closed_at) where closed_by is not null and not cause_ended;
  create index on tasks (unit_id, closed_at)
    where origin = 'rule' and closed_by is null and close_reason is not null;

  -- The foreign key keeps batch_status equal to the batch's status, so that a plain unique index
  -- can hold a vehicle to one active batch.
  create table batch_items (
    id bigint generated always as identity primary key,
    batch_id bigint not null,
    batch_status text not null default 'active',
    vehicle_id bigint not null references vehicles,
    task_id bigint unique references tasks,
    "order" integer not null,
    state text not null default 'pending' check (state in ('pending', 'done', 'skipped')),
    skip_reason text,
    done_at timestamptz,
    unique (batch_id, vehicle_id),
    foreign key (batch_status, batch_id) references batches (status, id) on update cascade
  );
  create unique index batch_items_one_active on batch_items (vehicle_id)
    where batch_status = 'active';

  create table notifications (
    id bigint generated always as identity primary key,
    staff_id bigint not null references staff,
    notice json not null,
    created_at timestamptz not null,
    read_at timestamptz
  );
  create index on notifications (staff_id, id);
`;
