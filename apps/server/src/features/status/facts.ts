import { losesTo } from '@fleet/domain/status-change';
import type { Vehicle } from '@fleet/domain/vehicle';
import { sql } from 'kysely';
import type { Actor } from '../../core/actor';
import { vehicleHoldable } from '../../core/scope';
import { anyOf } from '../../db/any-of';
import type { Database } from '../../db/connect';

/** Whom a change is put down to. They need not be signed in any more. */
export type Author = Pick<Actor, 'id' | 'sessionId' | 'role'>;

/**
 * When an action on a vehicle counts as done. A phone's clock can jump between two actions, so the
 * time of what that session last did to the vehicle is a lower bound.
 */
export async function timesDone(actor: Author, tx: Database, vehicleIds: string[], doneAt: Date) {
  const ofSession = sql`vehicle_id = ${anyOf(vehicleIds)} and session_id = ${actor.sessionId}`;
  const { rows } = await sql<{ vehicleId: string; at: string }>`
    select vehicle_id, max(at) as at from (
      select vehicle_id, at from status_changes where ${ofSession} and cause <> 'telemetry'
      union all
      select vehicle_id, created_at from reports where ${ofSession}
    ) as actions
    where at > ${doneAt}
    group by vehicle_id`.execute(tx);
  const later = new Map(rows.map(({ vehicleId, at }) => [vehicleId, at]));
  return (vehicleId: string) => later.get(vehicleId) ?? doneAt.toISOString();
}

/** What the status rules need to know of each vehicle. The caller has locked them. */
export async function readFacts(actor: Author, tx: Database, vehicles: Vehicle[], doneAt: Date) {
  const ids = vehicles.map(({ id }) => id);
  const timeDone = await timesDone(actor, tx, ids, doneAt);
  const standing = await lastStaffChanges(tx, ids);
  const collecting = await itemsOfActiveCollections(tx, ids);
  const openReports = await tx
    .selectFrom('reports')
    .select(['id', 'vehicleId', 'severity', 'status', 'reopenedAt'])
    .where('vehicleId', '=', anyOf(ids))
    .where('resolvedAt', 'is', null)
    .execute();

  return vehicles.map((vehicle) => {
    const isIts = ({ vehicleId }: { vehicleId: string }) => vehicleId === vehicle.id;
    return {
      vehicle,
      at: timeDone(vehicle.id),
      standing: standing.find(isIts),
      inActiveCollectionBatch: collecting.some(isIts),
      openReports: openReports.filter(isIts),
    };
  });
}

export type Facts = Awaited<ReturnType<typeof readFacts>>[number];

/** A change by hand that was done later. It stands, and the new one only joins the history. */
export function laterChange({ at, standing }: Facts) {
  if (!standing || !losesTo({ at }, standing)) return null;
  return { status: standing.to, staffName: standing.staffName, at: standing.at };
}

export async function mayHold(actor: Actor, tx: Database, vehicleId: string, now: Date) {
  const holdable = await tx
    .selectFrom('vehicleStates')
    .select('vehicleId')
    .where('vehicleId', '=', vehicleId)
    .where(vehicleHoldable(actor, now))
    .executeTakeFirst();
  return holdable !== undefined;
}

function lastStaffChanges(tx: Database, vehicleIds: string[]) {
  return tx
    .selectFrom('statusChanges')
    .innerJoin('staff', 'staff.id', 'statusChanges.staffId')
    .distinctOn('vehicleId')
    .select(['statusChanges.id', 'vehicleId', 'from', 'to', 'at', 'receivedAt'])
    .select(['staff.id as staffId', 'staff.displayName as staffName'])
    .where('vehicleId', '=', anyOf(vehicleIds))
    .where('cause', '=', 'staff')
    .where('superseded', '=', false)
    .orderBy('vehicleId')
    .orderBy('at', 'desc')
    .orderBy('statusChanges.id', 'desc')
    .execute();
}

function itemsOfActiveCollections(tx: Database, vehicleIds: string[]) {
  return tx
    .selectFrom('batchItems')
    .innerJoin('batches', 'batches.id', 'batchItems.batchId')
    .select('batchItems.vehicleId')
    .where('batchItems.vehicleId', '=', anyOf(vehicleIds))
    .where('batchItems.state', '<>', 'skipped')
    .where('batches.type', '=', 'collection')
    .where('batches.status', '=', 'active')
    .execute();
}
