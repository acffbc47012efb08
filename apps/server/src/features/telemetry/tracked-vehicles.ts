/** The set-based statements that read and write a group's vehicles. */
import type { TrackedState } from '@fleet/domain/telemetry-fold';
import { sql } from 'kysely';
import { anyOf } from '../../db/any-of';
import { columnOf, instantsOf } from '../../db/column-of';
import type { Database } from '../../db/connect';
import type { ReportedState } from '../vehicles/queries';

export interface Tracked {
  id: string;
  /** As it was read. */
  version: number;
  state: TrackedState;
}

export interface StatusStep {
  vehicleId: string;
  before: TrackedState;
  after: TrackedState;
}

const epochMs = <Column extends string>(column: Column) =>
  sql<number | null>`round(date_part('epoch', ${sql.ref(column)}) * 1000)`.as(column);

/** The devices' vehicles, by device id. It locks in id order, as `lockVehicles` does. */
export async function lockTracked(tx: Database, deviceIds: Set<string>) {
  const rows = await tx
    .selectFrom('vehicles')
    .innerJoin('vehicleStates', 'vehicleStates.vehicleId', 'vehicles.id')
    .select(['id', 'iotDeviceId', 'version', 'status', 'batteryStatusByHand', 'batteryPct'])
    .select(['lat', 'lon', 'zoneId', 'unitId', 'speedKmh', 'locked', 'inRide', 'unlockedByStaff'])
    .select([epochMs('unlockExpiresAt'), epochMs('lastTelemetryAt')])
    .select([epochMs('lastMovingAt'), epochMs('parkedSince')])
    .where('iotDeviceId', '=', anyOf(deviceIds))
    .where('retiredAt', 'is', null)
    .orderBy('vehicleId')
    .forNoKeyUpdate('vehicleStates')
    .execute();
  return new Map<string, Tracked>(
    rows.map((row) => [row.iotDeviceId, { id: row.id, version: row.version, state: row }]),
  );
}

export async function updateTracked(tx: Database, vehicles: Tracked[]): Promise<void> {
  const states = vehicles.map(({ state }) => state);
  const columns = Object.entries({
    status: columnOf(states, 'vehicle_status', (state) => state.status),
    batteryStatusByHand: columnOf(states, 'boolean', (state) => state.batteryStatusByHand),
    batteryPct: columnOf(states, 'smallint', (state) => state.batteryPct),
    lat: columnOf(states, 'float8', (state) => state.lat),
    lon: columnOf(states, 'float8', (state) => state.lon),
    zoneId: columnOf(states, 'bigint', (state) => state.zoneId),
    unitId: columnOf(states, 'bigint', (state) => state.unitId),
    speedKmh: columnOf(states, 'real', (state) => state.speedKmh),
    locked: columnOf(states, 'boolean', (state) => state.locked),
    inRide: columnOf(states, 'boolean', (state) => state.inRide),
    unlockedByStaff: columnOf(states, 'boolean', (state) => state.unlockedByStaff),
    unlockExpiresAt: instantsOf(states, (state) => state.unlockExpiresAt),
    lastTelemetryAt: instantsOf(states, (state) => state.lastTelemetryAt),
    lastMovingAt: instantsOf(states, (state) => state.lastMovingAt),
    parkedSince: instantsOf(states, (state) => state.parkedSince),
  } satisfies Record<keyof TrackedState, unknown>);

  const names = sql.join(columns.map(([name]) => sql.ref(name)));
  await sql`
    update vehicle_states
    set (version, ${names}) =
      (version + 1, ${sql.join(columns.map(([name]) => sql.ref(`reported.${name}`)))})
    from (
      select ${columnOf(vehicles, 'bigint', ({ id }) => id)}, ${sql.join(columns.map(([, values]) => values))}
    ) as reported (id, ${names})
    where vehicle_id = reported.id
  `.execute(tx);
}

export async function insertStatusChanges(tx: Database, steps: StatusStep[]): Promise<void> {
  await sql`
    insert into status_changes (cause, vehicle_id, "from", "to", at, lat, lon, battery_pct)
    select
      'telemetry',
      ${columnOf(steps, 'bigint', ({ vehicleId }) => vehicleId)},
      ${columnOf(steps, 'vehicle_status', ({ before }) => before.status)},
      ${columnOf(steps, 'vehicle_status', ({ after }) => after.status)},
      ${instantsOf(steps, ({ after }) => after.lastTelemetryAt)},
      ${columnOf(steps, 'float8', ({ after }) => after.lat)},
      ${columnOf(steps, 'float8', ({ after }) => after.lon)},
      ${columnOf(steps, 'smallint', ({ after }) => after.batteryPct)}
  `.execute(tx);
}

/** The vehicle as `updateTracked` has left it. */
export function toReportedState({ id, version, state }: Tracked): ReportedState {
  const { status, batteryPct, lat, lon, locked, zoneId, unitId, lastTelemetryAt: ms } = state;
  const lastTelemetryAt = ms === null ? null : new Date(ms).toISOString();
  return {
    id,
    version: version + 1,
    status,
    batteryPct,
    lat,
    lon,
    locked,
    zoneId,
    unitId,
    lastTelemetryAt,
  };
}
