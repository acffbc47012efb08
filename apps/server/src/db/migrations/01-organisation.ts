import { sql } from 'kysely';

export const organisation = sql`
  create table units (
    id bigint generated always as identity primary key,
    name text not null,
    parent_unit_id bigint references units,
    time_zone text not null default 'UTC'
  );

  create table staff (
    id bigint generated always as identity primary key,
    email text not null unique check (email = lower(email)),
    display_name text not null,
    role text not null check (role in ('operator', 'lead', 'admin')),
    active boolean not null default true
  );

  create table staff_units (
    staff_id bigint not null references staff,
    unit_id bigint not null references units on delete cascade,
    primary key (staff_id, unit_id)
  );

  create table zones (
    id bigint generated always as identity primary key,
    name text not null,
    unit_id bigint not null references units,
    geometry json not null,
    created_by bigint references staff
  );

  create table audit_entries (
    id bigint generated always as identity primary key,
    at timestamptz not null,
    staff_id bigint references staff,
    subject text not null,
    subject_name text not null,
    action text not null,
    changes json not null
  );
  create index on audit_entries (subject, id);
`;
