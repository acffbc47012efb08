import { sql } from 'kysely';

const missingVehicles = sql`
  -- Servers of the last release may be at work, and they lock vehicles before events.
  lock table vehicle_states in exclusive mode;
  alter table status_events add missing boolean not null default false;

  -- Read here for every writer. One that waited for the vehicle's lock has not seen its retirement.
  create function complete_status_event() returns trigger language plpgsql as $$
  begin
    new.missing := exists (select from missing_vehicles where vehicle_id = new.vehicle_id);
    new.retired := exists (select from vehicles where id = new.vehicle_id and retired_at is not null);
    return new;
  end $$;

  create trigger status_event_added before insert on status_events
    for each row execute function complete_status_event();

  -- Adds an event if the vehicle's last one is wrong about its being missing.
  create function record_missing(vehicle bigint) returns void language sql as $$
    insert into status_events (vehicle_id, status, sequence)
    select vehicle_id, status, last_sequence(vehicle_id) + 1
    from vehicle_states join vehicles on id = vehicle_id, rider_platform
    where vehicle_id = vehicle and retired_at is null
      and exists (select from missing_vehicles where vehicle_id = vehicle) <> exists (
        select from status_events
        where vehicle_id = vehicle and sequence = last_sequence(vehicle) and missing
      )
  $$;

  create function record_search() returns trigger language plpgsql as $$
  begin
    perform record_missing(new.vehicle_id);
    return null;
  end $$;

  -- Deferred, because a search may be logged and closed in one transaction.
  create constraint trigger search_changed after insert or update of closed_at on failed_searches
    deferrable initially deferred for each row execute function record_search();

  select record_missing(vehicle_id) from missing_vehicles;
`;

const receipts = sql`
  alter table action_receipts add is_brief boolean not null default false;
  create index on action_receipts (at) where not is_brief;
`;

/** Receipts come first, as they do in an action's transaction. */
export const missingAndReceipts = sql`${receipts} ${missingVehicles}`;
