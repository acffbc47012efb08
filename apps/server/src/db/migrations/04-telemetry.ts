import { sql } from 'kysely';

export const telemetry = sql`
  -- Wide columns come first, so that a row has no padding. A foreign key would cost a lookup for
  -- each point, and vehicles are retired, never deleted.
  create table telemetry_points (
    vehicle_id bigint not null,
    ts timestamptz not null,
    lat_e6 integer,
    lon_e6 integer,
    speed_kmh real,
    battery_pct smallint,
    locked boolean
  ) partition by range (ts);

  -- Leading with ten minutes of time keeps inserts on a few pages, however large the day grows.
  create unique index on telemetry_points (date_bin('10 minutes', ts, 'epoch'), vehicle_id, ts);

  create table unregistered_devices (
    device_id text primary key,
    first_seen_at timestamptz not null,
    last_seen_at timestamptz not null,
    lat double precision,
    lon double precision,
    battery_pct smallint
  );

  -- Telemetry holds the zones still while it places vehicles, and an edit of zones waits its turn.
  -- The revision tells a server that its copy of them is old.
  create table zones_revision (revision integer not null);
  insert into zones_revision values (1);

  create function hold_zones() returns integer language plpgsql as $$
  begin
    perform pg_advisory_xact_lock_shared('zones'::regclass::bigint);
    return (select revision from zones_revision);
  end $$;

  create function lock_zones() returns void language sql as $$
    select pg_advisory_xact_lock('zones'::regclass::bigint)
  $$;

  create function revise_zones() returns trigger language plpgsql as $$
  begin
    perform lock_zones();
    update zones_revision set revision = revision + 1;
    return null;
  end $$;

  create trigger zones_revised before insert or update or delete on zones
    for each statement execute function revise_zones();
`;
