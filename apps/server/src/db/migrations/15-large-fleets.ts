import { sql } from 'kysely';

export const largeFleets = sql`
  -- While a new range is on its way to the live fleet: the last vehicle that it has reached.
  alter table vehicle_models add range_spread_to bigint;

  -- A task keeps the id of a deleted zone, and is read without it. Clearing it from months of
  -- tasks would keep telemetry waiting for many seconds.
  alter table tasks drop constraint tasks_zone_id_fkey;
  drop index tasks_zone_id_idx;

  -- Compressing a city's boundary takes longer than writing it.
  alter table zones alter geometry set storage external;

  create index on vehicles (id) where retired_at is not null;
`;
