/** Why nobody should be sent to a vehicle now. For queries that join `vehicleStates`. */
import { offTheStreet } from '@fleet/domain/report';
import type { Hindrance } from '@fleet/domain/shift';
import { sql } from 'kysely';
import { anyOf } from '../../db/any-of';

const conditions = {
  off_the_street: sql`vehicle_states.status = ${anyOf(offTheStreet)}`,
  missing: sql`vehicle_states.vehicle_id in (select vehicle_id from missing_vehicles)`,
  in_ride: sql`vehicle_states.status = 'in_use'`,
  no_position: sql`vehicle_states.lat is null`,
} satisfies Partial<Record<Hindrance, unknown>>;

const cases = Object.entries(conditions).map(([name, holds]) => sql`when ${holds} then ${name}`);

export const hindrance = sql<Hindrance | null>`(case ${sql.join(cases, sql` `)} end)`;

/** PostgreSQL would guess that `hindrance is null` is rare, and plan for a handful of vehicles. */
export const isUnhindered = sql<boolean>`not (${sql.join(Object.values(conditions), sql` or `)})`;
