import { sql } from 'kysely';
import type { Job } from '../../core/jobs';
import { transaction } from '../../db/transaction';
import { changeTasks, withIds } from './write-tasks';

const ofVehicle = (column: 'unit_id' | 'zone_id') =>
  sql<string>`(select ${sql.ref(column)} from vehicle_states where vehicle_id = tasks.vehicle_id)`;

/**
 * Moves each task that nobody has to the zone and unit where its vehicle now stands. Left behind,
 * it would be seen by people who cannot see the vehicle, and keep those who can from making one.
 */
export const moveTasksWithVehicles: Job = {
  name: 'move-tasks-with-vehicles',
  schedule: '* * * * *',
  run: ({ db }) =>
    transaction(db, async (tx) => {
      const leftBehind = await tx
        .selectFrom('tasks')
        .innerJoin('vehicleStates as state', 'state.vehicleId', 'tasks.vehicleId')
        .select('tasks.id')
        .where('tasks.closedAt', 'is', null)
        .where('tasks.assigneeId', 'is', null)
        .where('tasks.batchId', 'is', null)
        .where('state.unitId', 'is not', null)
        // In a ride or a van, it is only passing through.
        .where('state.status', '<>', 'in_use')
        .where('state.holderId', 'is', null)
        .where(
          sql<boolean>`(tasks.unit_id, tasks.zone_id) is distinct from (state.unit_id, state.zone_id)`,
        )
        // It waits for no task, and so need not lock their vehicles first.
        .forNoKeyUpdate('tasks')
        .skipLocked()
        .execute();
      await changeTasks(tx, withIds(leftBehind.map(({ id }) => id)), {
        unitId: ofVehicle('unit_id'),
        zoneId: ofVehicle('zone_id'),
      });
    }),
};
