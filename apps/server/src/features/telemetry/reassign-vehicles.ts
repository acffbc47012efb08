import { hasPosition, type Bounds } from '@fleet/domain/geo';
import { boundsAround, boundsMeet } from '@fleet/domain/zone-bounds';
import { reachOfEdits, type ZoneEdit } from '@fleet/domain/zone-change';
import { zoneLocator } from '@fleet/domain/zone-locator';
import { sql } from 'kysely';
import { columnOf } from '../../db/column-of';
import type { Database } from '../../db/connect';
import { announceVehicles, lockVehicles } from '../vehicles/queries';
import { ZoneReader } from '../zones/zone-reader';

const everywhere: Bounds = [-180, -90, 180, 90];

/**
 * Keeps telemetry and other zone edits waiting until the transaction ends. Every write to `zones`
 * takes this lock by itself. It must come before any row lock on a zone or a vehicle.
 */
async function lockZones(tx: Database): Promise<void> {
  await sql`select lock_zones()`.execute(tx);
}

/** Follows every write to `zones`, inside its transaction. Without the edits it reads the whole fleet. */
export async function reassignVehicles(
  tx: Database,
  edits: ZoneEdit[] = [],
  zoneReader = new ZoneReader(),
) {
  await lockZones(tx);
  const zones = await zoneReader.all(tx);
  const reach = reachOfEdits(edits, zones) ?? everywhere;
  const [west, south, east, north] = reach;
  const vehicles = await tx
    .selectFrom('vehicleStates')
    .select(['vehicleId as id', 'lat', 'lon', 'zoneId', 'unitId'])
    .where((eb) =>
      eb.or([
        eb.between('lon', west, east).and(eb.between('lat', south, north)),
        eb('lat', 'is', null).and('zoneId', 'is not', null),
      ]),
    )
    .execute();
  if (vehicles.length === 0) return;

  const locate = zoneLocator(zones.filter((zone) => boundsMeet(boundsAround([zone]), reach)));
  const moves = vehicles.flatMap((before) => {
    const zone = hasPosition(before) ? locate(before) : undefined;
    const after = {
      id: before.id,
      zoneId: zone?.id ?? null,
      unitId: zone?.unitId ?? before.unitId,
    };
    return after.zoneId === before.zoneId && after.unitId === before.unitId
      ? []
      : { before, after };
  });
  if (moves.length === 0) return;

  const moved = moves.map(({ after }) => after);
  const ids = moved.map(({ id }) => id);
  await lockVehicles(tx, ids).clearSelect().select('vehicles.id').execute();
  await sql`
    update vehicle_states
    set zone_id = moved.zone_id, unit_id = moved.unit_id, version = version + 1
    from (select
      ${columnOf(moved, 'bigint', ({ id }) => id)},
      ${columnOf(moved, 'bigint', ({ zoneId }) => zoneId)},
      ${columnOf(moved, 'bigint', ({ unitId }) => unitId)}
    ) as moved (id, zone_id, unit_id)
    where vehicle_id = moved.id
  `.execute(tx);
  await announceVehicles(tx, [...moves.map(({ before }) => before), ...moved]);
}
