import { sql } from 'kysely';

export const shift = sql`
  create table work_rules (
    unit_id bigint not null references units on delete cascade,
    type text not null check (type in ('charge', 'repair', 'collect', 'redeploy', 'inspect')),
    enabled boolean not null,
    threshold integer,
    primary key (unit_id, type)
  );

  create table telemetry_pulse (
    heard_at timestamptz,
    is_down boolean not null default false,
    resumed_at timestamptz
  );
  insert into telemetry_pulse default values;
`;
