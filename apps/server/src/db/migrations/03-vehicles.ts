import { sql } from 'kysely';

export const vehicles = sql`
  create type vehicle_status as enum (
    'available', 'in_use', 'low_battery', 'needs_charging', 'needs_maintenance',
    'in_maintenance', 'to_collect', 'collected', 'out_of_service'
  );

  create table vehicle_models (
    name text primary key,
    full_range_km real not null default 40
  );

  create table vehicles (
    id bigint generated always as identity primary key,
    qr_code text not null check (qr_code = upper(qr_code)),
    iot_device_id text not null,
    type text not null check (type in ('scooter', 'bicycle')),
    model text not null references vehicle_models,
    retired_at timestamptz
  );
  create unique index vehicles_qr_code on vehicles (qr_code) where retired_at is null;
  create unique index vehicles_iot_device_id on vehicles (iot_device_id) where retired_at is null;

  -- Telemetry rewrites these rows all day. Half-empty pages and no index on a changing column
  -- let PostgreSQL update them in place.
  create table vehicle_states (
    vehicle_id bigint primary key references vehicles,
    lat double precision,
    lon double precision,
    last_telemetry_at timestamptz,
    last_moving_at timestamptz,
    parked_since timestamptz,
    unlock_expires_at timestamptz,
    -- Deferred, so that deleting a zone commits only once its vehicles have been reassigned.
    zone_id bigint references zones deferrable initially deferred,
    unit_id bigint references units,
    holder_id bigint references staff,
    version integer not null default 1,
    status vehicle_status not null default 'available',
    speed_kmh real,
    battery_pct smallint,
    locked boolean,
    in_ride boolean,
    battery_status_by_hand boolean not null default false,
    unlocked_by_staff boolean not null default false
  ) with (fillfactor = 50);

  create table status_changes (
    id bigint generated always as identity primary key,
    vehicle_id bigint not null references vehicles,
    "from" vehicle_status not null,
    "to" vehicle_status not null,
    cause text not null check (cause in ('staff', 'telemetry', 'report')),
    staff_id bigint references staff,
    session_id uuid,
    note text,
    at timestamptz not null,
    received_at timestamptz,
    superseded boolean not null default false,
    lat double precision,
    lon double precision,
    battery_pct smallint
  );
  create index on status_changes (vehicle_id, at);
  create index on status_changes (vehicle_id) where cause <> 'telemetry';
`;
