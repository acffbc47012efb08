/** Who sees what. Each rule stands here once for rows in memory and once for SQL, side by side. */
import type { Role } from '@fleet/domain/staff';
import type { Vehicle } from '@fleet/domain/vehicle';
import { subHours } from 'date-fns/subHours';
import { sql, type Expression, type SqlBool } from 'kysely';
import { anyOf } from '../db/any-of';
import type { Actor } from './actor';

/** An operator reaches their own units. A lead reaches every descendant too. */
export function reachedUnitIds(ownUnits: Expression<unknown>, role: Expression<Role>) {
  return sql<string[]>`array(
    with recursive reached (id) as (
      (${ownUnits})
      union
      select units.id from units join reached on units.parent_unit_id = reached.id
      where ${role} <> 'operator'
    )
    select id from reached
  )`;
}

/** The same for each row of a query on `staff`. */
export const unitIdsReachedByStaff = reachedUnitIds(
  sql`select unit_id from staff_units where staff_id = staff.id`,
  sql.ref('staff.role'),
);

/** Each pending item of an active batch has a task, so this covers batches too. */
export function assignedVehicleIds(staffId: Expression<string>) {
  return sql<string[]>`array(
    select vehicle_id from tasks where assignee_id = ${staffId} and closed_at is null
  )`;
}

/** Which units someone reaches. The command line has this, though it is no actor. */
export type Reach = Pick<Actor, 'role' | 'unitIds'>;

export function seesUnit(actor: Reach, unitId: string | null): boolean {
  return actor.role === 'admin' || (unitId !== null && actor.unitIds.has(unitId));
}

export function unitInScope(actor: Reach, unitIdColumn: string): Expression<SqlBool> {
  if (actor.role === 'admin') return sql`true`;
  return sql`${sql.ref(unitIdColumn)} = ${anyOf(actor.unitIds)}`;
}

export function seesVehicle(actor: Actor, vehicle: Pick<Vehicle, 'id' | 'unitId' | 'holderId'>) {
  return (
    seesUnit(actor, vehicle.unitId) ||
    vehicle.holderId === actor.id ||
    actor.assignedVehicleIds.has(vehicle.id)
  );
}

/** The same rule for an index: an actor sees the vehicles with which they share a tag. */
export function tagsOfActor({ id, role, unitIds, assignedVehicleIds }: Actor): string[] {
  if (role === 'admin') return ['all'];
  return [
    ...Array.from(unitIds, (unitId) => `u${unitId}`),
    `h${id}`,
    ...Array.from(assignedVehicleIds, (vehicleId) => `v${vehicleId}`),
  ];
}

export function tagsOfVehicle({ id, unitId, holderId }: Vehicle): string[] {
  return ['all', `u${unitId ?? ''}`, `h${holderId ?? ''}`, `v${id}`];
}

/** For a query that joins `vehicleStates`. */
export function vehicleInScope(actor: Actor): Expression<SqlBool> {
  return sql`(
    ${unitInScope(actor, 'vehicleStates.unitId')}
    or vehicle_states.holder_id = ${actor.id}
    or vehicle_states.vehicle_id = ${anyOf(actor.assignedVehicleIds)}
  )`;
}

/** A task or a batch is seen by its unit and by its assignee. */
export function seesWork(actor: Actor, work: { unitId: string; assigneeId: string | null }) {
  return seesUnit(actor, work.unitId) || work.assigneeId === actor.id;
}

export function workInScope(actor: Actor, table: 'tasks' | 'batches'): Expression<SqlBool> {
  return sql`(
    ${unitInScope(actor, `${table}.unitId`)} or ${sql.ref(`${table}.assigneeId`)} = ${actor.id}
  )`;
}

/** People see themselves and the members of the units that they reach. */
export function staffInScope(actor: Actor, staffIdColumn: string): Expression<SqlBool> {
  if (actor.role === 'admin') return sql`true`;
  return sql`(${sql.ref(staffIdColumn)} = ${actor.id} or ${sql.ref(staffIdColumn)} in (
    select staff_id from staff_units where ${unitInScope(actor, 'staffUnits.unitId')}
  ))`;
}

export const scopeGraceHours = 24;

/**
 * Queued work may arrive after its vehicle has left the person's scope. Only the server's own
 * records decide that: the age that a phone claims never grants access. `since` is a
 * column with the time at which the work came to be: nobody has queued work that they never saw.
 */
export function vehicleLatelyInScope(actor: Actor, now: Date, since?: string): Expression<SqlBool> {
  const graceStart = sql`${subHours(now, scopeGraceHours)}::timestamptz`;
  const from = since ? sql`greatest(${graceStart}, ${sql.ref(since)})` : graceStart;
  const exits = sql`scope_exits where at > ${from}`;
  const unitsLeft = sql`select unit_id from ${exits} and vehicle_id is null and staff_id = ${actor.id}`;
  const units = sql`any(${[...actor.unitIds]}::bigint[] || ${reachedUnitIds(unitsLeft, sql.val(actor.role))})`;
  return sql`(
    ${vehicleInScope(actor)}
    or vehicle_states.unit_id = ${units}
    or exists (
      select from ${exits} and vehicle_id = vehicle_states.vehicle_id
        and (staff_id = ${actor.id} or unit_id = ${units})
    )
  )`;
}

/**
 * A holder sees a vehicle wherever it is, so late work makes one only of someone whose unit the
 * vehicle has left, as it does in their van, or who could take a task for it. Access that was
 * taken from a person never comes back this way.
 */
export function vehicleHoldable(actor: Actor, now: Date): Expression<SqlBool> {
  const ofVehicle = sql`vehicle_id = vehicle_states.vehicle_id`;
  return sql`(
    ${vehicleInScope(actor)}
    or exists (
      select from scope_exits where ${ofVehicle}
        and at > ${subHours(now, scopeGraceHours)} and ${unitInScope(actor, 'scopeExits.unitId')}
    )
    or exists (
      select from tasks where ${ofVehicle} and closed_at is null and ${workInScope(actor, 'tasks')}
    )
  )`;
}
