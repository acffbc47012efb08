import { sql } from 'kysely';

const swaps = sql`
  alter table tasks add start_battery_pct smallint;

  create table battery_swaps (
    task_id bigint primary key references tasks,
    vehicle_id bigint not null references vehicles,
    staff_id bigint not null references staff,
    session_id uuid not null,
    done_at timestamptz not null,
    verified_at timestamptz,
    from_pct smallint,
    to_pct smallint,
    is_final boolean not null default false,
    judged_through timestamptz
  );
  create index on battery_swaps (vehicle_id, done_at);
  create index on battery_swaps (done_at);
  create index on battery_swaps (done_at) where verified_at is null;
  create index on battery_swaps (vehicle_id) where not is_final;
`;

const custody = sql`
  alter table status_changes
    add moved_to text check (moved_to in ('depot', 'van')),
    add receiver_id bigint references staff;

  -- Telemetry never writes the holder, so its updates still happen in place.
  create index on vehicle_states (holder_id) where holder_id is not null;
`;

const searches = sql`
  create table failed_searches (
    id bigint generated always as identity primary key,
    vehicle_id bigint not null references vehicles,
    unit_id bigint references units on delete set null,
    staff_id bigint not null references staff,
    at timestamptz not null,
    lat double precision,
    lon double precision,
    address text,
    shown_lat double precision,
    shown_lon double precision,
    closed_at timestamptz
  );
  create index on failed_searches (vehicle_id, at);
  create index on failed_searches (vehicle_id) where closed_at is null;

  create view missing_vehicles as
    select vehicle_id from failed_searches where closed_at is null
    group by vehicle_id having count(*) >= 2;
`;

const riderPlatform = sql`
  -- It has its one row while some server has the platform's address.
  create table rider_platform (
    one boolean primary key default true check (one),
    wanted_at timestamptz not null
  );

  -- A vehicle's last delivered event stays. It carries the sequence on, and confirms a block.
  create table status_events (
    vehicle_id bigint not null,
    sequence integer not null,
    id uuid not null default gen_random_uuid(),
    status vehicle_status not null,
    retired boolean not null default false,
    at timestamptz not null default clock_timestamp(),
    due_at timestamptz not null default now(),
    tries integer not null default 0,
    delivered_at timestamptz,
    primary key (vehicle_id, sequence)
  );
  create index on status_events (due_at) where delivered_at is null;

  -- Whoever adds an event has locked its vehicle, so no two get one number.
  create function last_sequence(vehicle bigint) returns integer stable
    return (select coalesce(max(sequence), 0) from status_events where vehicle_id = vehicle);

  create function record_status_events() returns trigger language plpgsql as $$
  begin
    insert into status_events (vehicle_id, status, sequence)
    select vehicle_id, "to", last_sequence(vehicle_id) + row_number() over (partition by vehicle_id order by id)
    from (select *, id = max(id) over (partition by vehicle_id) as is_last from added) as change
    where exists (select from rider_platform) and "from" <> "to" and not superseded
      -- An "available" that the battery rules overturn in the same write never took effect.
      and (is_last or cause = 'telemetry');
    return null;
  end $$;

  create function record_retirement() returns trigger language plpgsql as $$
  begin
    insert into status_events (vehicle_id, status, retired, sequence)
    select vehicle_id, status, true, last_sequence(vehicle_id) + 1
    from vehicle_states, rider_platform where vehicle_id = new.id;
    return null;
  end $$;

  -- Triggers, so that no write path can forget to. A report that changes no status fires none.
  create trigger status_changed after insert on status_changes referencing new table as added
    for each statement execute function record_status_events();
  create trigger vehicle_retired after update of retired_at on vehicles for each row
    when (old.retired_at is null and new.retired_at is not null)
    execute function record_retirement();
`;

export const fieldWork = sql`${swaps} ${custody} ${searches} ${riderPlatform}`;
