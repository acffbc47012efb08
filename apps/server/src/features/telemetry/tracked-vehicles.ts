/** The set-based statements that read and write a group's vehicles. */
import type { TrackedState } from '@fleet/domain/telemetry-fold';
import { sql } from 'kysely';
import { anyOf } from '../../db/any-of';
import { columnOf, type ColumnType } from '../../db/column-of';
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

const stateColumns = Object.entries({
  status: 'vehicle_status',
  batteryStatusByHand: 'boolean',
  batteryPct: 'smallint',
  lat: 'float8',
  lon: 'float8',
  zoneId: 'bigint',
  unitId: 'bigint',
  speedKmh: 'real',
  locked: 'boolean',
  inRide: 'boolean',
  unlockedByStaff: 'boolean',
  unlockExpiresAt: 'timestamptz',
  lastTelemetryAt: 'timestamptz',
  lastMovingAt: 'timestamptz',
  parkedSince: 'timestamptz',
} satisfies Record<keyof TrackedState, ColumnType>) as [keyof TrackedState, ColumnType][];

/** Named in raw SQL, which keeps the camel case. */
function asField([name, type]: [string, ColumnType]) {
  const column = sql.ref(name);
  const field = sql.raw(`"${name}"`);
  if (type === 'timestamptz')
    return sql`(date_part('epoch', ${column}) * 1000)::bigint as ${field}`;
  return type === 'bigint' ? sql`${column}::text as ${field}` : sql`${column} as ${field}`;
}

const stateFields = sql.join(stateColumns.map(asField));
const stateNames = sql.join(stateColumns.map(([name]) => sql.ref(name)));
const reportedValues = sql.join(stateColumns.map(([name]) => sql.ref(`reported.${name}`)));

type Row = TrackedState & { id: string; device: string; version: number };

/**
 * The devices' vehicles, by device id. It locks in id order, as `lockVehicles` does. The rows come
 * as one JSON value, which costs Node's one thread far less than the driver's rows do.
 */
export async function lockTracked(tx: Database, deviceIds: string[]) {
  const { rows } = await sql<{ vehicles: Row[] | null }>`
    select json_agg(vehicle) as vehicles from (
      select id::text, iot_device_id as device, version, ${stateFields}
      from vehicles join vehicle_states on vehicle_id = id
      where iot_device_id = ${anyOf(deviceIds)} and retired_at is null
      order by vehicle_id for no key update of vehicle_states
    ) as vehicle
  `.execute(tx);
  const byDevice = new Map<string, Tracked>();
  for (const row of rows[0]?.vehicles ?? []) {
    byDevice.set(row.device, { id: row.id, version: row.version, state: row });
  }
  return byDevice;
}

export function updateTracked(vehicles: Tracked[]) {
  const ids = columnOf(vehicles, 'bigint', ({ id }) => id);
  const values = stateColumns.map(([name, type]) =>
    columnOf(vehicles, type, ({ state }) => state[name]),
  );
  return sql`
    update vehicle_states set (version, ${stateNames}) = (version + 1, ${reportedValues})
    from (select ${ids}, ${sql.join(values)}) as reported (id, ${stateNames})
    where vehicle_id = reported.id
  `;
}

export function insertStatusChanges(steps: StatusStep[]) {
  return sql`
    insert into status_changes (cause, vehicle_id, "from", "to", at, lat, lon, battery_pct)
    select
      'telemetry',
      ${columnOf(steps, 'bigint', ({ vehicleId }) => vehicleId)},
      ${columnOf(steps, 'vehicle_status', ({ before }) => before.status)},
      ${columnOf(steps, 'vehicle_status', ({ after }) => after.status)},
      ${columnOf(steps, 'timestamptz', ({ after }) => after.lastTelemetryAt)},
      ${columnOf(steps, 'float8', ({ after }) => after.lat)},
      ${columnOf(steps, 'float8', ({ after }) => after.lon)},
      ${columnOf(steps, 'smallint', ({ after }) => after.batteryPct)}
  `;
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
