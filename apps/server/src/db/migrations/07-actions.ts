import { sql } from 'kysely';

export const actions = sql`
  create table action_receipts (
    id uuid primary key,
    staff_id bigint not null references staff,
    outcome json,
    at timestamptz not null
  );

  -- Each row names two of the three: a vehicle left a unit, a vehicle left a person's hands or
  -- tasks, or a person left a unit. Triggers write them, so that no write path can forget to.
  create table scope_exits (
    vehicle_id bigint,
    unit_id bigint,
    staff_id bigint,
    at timestamptz not null default now()
  );
  create index on scope_exits (vehicle_id);

  create function record_scope_exit() returns trigger language plpgsql as $$
  declare
    was jsonb := to_jsonb(old);
  begin
    insert into scope_exits (vehicle_id, unit_id, staff_id)
    values ((was ->> tg_argv[0])::bigint, (was ->> tg_argv[1])::bigint, (was ->> tg_argv[2])::bigint);
    return null;
  end $$;

  create trigger vehicle_left_unit after update of unit_id on vehicle_states for each row
    when (old.unit_id is not null and old.unit_id is distinct from new.unit_id)
    execute function record_scope_exit('vehicle_id', 'unit_id', '');
  create trigger vehicle_left_holder after update of holder_id on vehicle_states for each row
    when (old.holder_id is not null and old.holder_id is distinct from new.holder_id)
    execute function record_scope_exit('vehicle_id', '', 'holder_id');
  create trigger task_left_assignee after update on tasks for each row
    when (old.assignee_id is not null and old.closed_at is null
      and (new.closed_at is not null or old.assignee_id is distinct from new.assignee_id))
    execute function record_scope_exit('vehicle_id', '', 'assignee_id');
  create trigger staff_left_unit after delete on staff_units for each row
    execute function record_scope_exit('', 'unit_id', 'staff_id');
`;
