import { sql } from 'kysely';

export const routes = sql`
  create extension if not exists pg_trgm;
  create extension if not exists unaccent;

  create table routes (
    id bigint generated always as identity primary key,
    staff_id bigint not null references staff,
    mode text not null check (mode in ('van', 'bicycle', 'foot')),
    stops json not null,
    distance_m integer not null,
    duration_s integer not null,
    polyline text not null,
    estimated boolean not null,
    created_at timestamptz not null
  );
  create index on routes (staff_id);

  -- A term is a field as it is spelled for comparison, and is empty where the field is null.
  create table addresses (
    lat double precision not null,
    lon double precision not null,
    name text,
    street text,
    housenumber text,
    city text,
    name_term text collate "C" not null,
    street_term text collate "C" not null,
    number_term text collate "C" not null,
    city_term text collate "C" not null,
    primary key (street_term, city_term, number_term, name_term, lat, lon)
  );
  create index on addresses (name_term, city_term) where name is not null;

  -- In degrees, east-west distances look longer than they are. Mercator keeps the proportions.
  create function mercator(lat double precision, lon double precision) returns point
    immutable parallel safe
    return point(radians(lon), asinh(tan(radians(lat))));
  create index on addresses using spgist (mercator(lat, lon)) where street is not null;
  create index on addresses using spgist (mercator(lat, lon)) where street is null;

  -- Each street and named place once. Matching these, not every address, keeps search quick.
  create table address_terms (
    city_term text collate "C" not null,
    term text collate "C" not null,
    primary key (city_term, term)
  );
  create index on address_terms using gin (term gin_trgm_ops) with (fastupdate = off);
`;
