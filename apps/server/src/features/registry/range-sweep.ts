import type { Sweep } from '../../core/sweeps';
import { anyOf } from '../../db/any-of';
import type { Database } from '../../db/connect';
import { transaction } from '../../db/transaction';
import { announceVehicles, lockVehicles } from '../vehicles/queries';

const vehiclesPerTurn = 1000;
const idleRestMs = 500;

/**
 * Raises the version of each vehicle whose model has a new range, so that every copy of it is
 * replaced. It goes in parts, because telemetry waits for the vehicles that are locked.
 */
export const spreadModelRanges: Sweep = {
  name: 'spread-model-ranges',
  async run({ db }) {
    const isWanted = await selectSpreading(db).executeTakeFirst();
    return isWanted && (await transaction(db, spreadFurther)) ? 0 : idleRestMs;
  },
};

function selectSpreading(db: Database) {
  return db
    .selectFrom('vehicleModels')
    .select(['name', 'rangeSpreadTo'])
    .where('rangeSpreadTo', 'is not', null)
    .limit(1);
}

/** False when another server is at it. */
async function spreadFurther(tx: Database): Promise<boolean> {
  const model = await selectSpreading(tx).forNoKeyUpdate().skipLocked().executeTakeFirst();
  if (!model) return false;
  const next = await tx
    .selectFrom('vehicles')
    .select('id')
    .where('model', '=', model.name)
    .where('id', '>', model.rangeSpreadTo)
    .orderBy('id')
    .limit(vehiclesPerTurn)
    .execute();
  const ids = next.map(({ id }) => id);

  const vehicles = await lockVehicles(tx, ids)
    .clearSelect()
    .select(['vehicles.id', 'vehicleStates.unitId'])
    .execute();
  await tx
    .updateTable('vehicleStates')
    .set((eb) => ({ version: eb('version', '+', 1) }))
    .where('vehicleId', '=', anyOf(vehicles.map(({ id }) => id)))
    .execute();
  await announceVehicles(tx, vehicles);
  await tx
    .updateTable('vehicleModels')
    .set({ rangeSpreadTo: ids[vehiclesPerTurn - 1] ?? null })
    .where('name', '=', model.name)
    .execute();
  return true;
}
