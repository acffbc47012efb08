import { offTheStreet } from '@fleet/domain/report';
import type { Hindrance } from '@fleet/domain/shift';
import { sql } from 'kysely';
import { anyOf } from '../../db/any-of';

/** Why nobody should be sent to a vehicle now, if anything. For a query that joins `vehicleStates`. */
export const hindrance = sql<Hindrance | null>`(case
  when vehicle_states.status = ${anyOf(offTheStreet)} then 'off_the_street'
  when vehicle_states.vehicle_id in (select vehicle_id from missing_vehicles) then 'missing'
  when vehicle_states.status = 'in_use' then 'in_ride'
  when vehicle_states.lat is null then 'no_position'
end)`;
