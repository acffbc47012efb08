import { sql } from 'kysely';

export const commands = sql`
  -- A random id cannot repeat after a restored backup, so no old acknowledgement can match it.
  create table commands (
    id uuid primary key default gen_random_uuid(),
    kind text not null check (kind in ('lock', 'unlock', 'alarm', 'open_battery', 'set_status')),
    payload vehicle_status,
    staff_id bigint not null references staff,
    created_at timestamptz not null,
    expires_at timestamptz not null
  );

  create table command_results (
    command_id uuid not null references commands,
    vehicle_id bigint not null,
    "order" smallint not null,
    device_id text,
    state text not null check (state in ('sent', 'confirmed', 'failed')),
    failure json,
    acknowledged_at timestamptz,
    acknowledged_ok boolean,
    primary key (command_id, vehicle_id),
    check ((failure is not null) = (state = 'failed'))
  );
  create index on command_results (vehicle_id);
  create index on command_results (command_id) where state = 'sent';
`;
