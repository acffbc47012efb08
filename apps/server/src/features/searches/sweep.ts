import type { Sweep } from '../../core/sweeps';
import { notifyingTransaction } from '../notifications/notifying';
import { lockVehicles } from '../vehicles/queries';
import { closeOutdated, followSignal, isReportedElsewhere } from './close-searches';

const sweepEveryMs = 1000;

/** It watches from beside telemetry, which therefore pays nothing for missing vehicles. */
export const watchSoughtVehicles: Sweep = {
  name: 'watch-sought-vehicles',
  async run(app) {
    const moved = await app.db
      .selectFrom('failedSearches')
      .select('vehicleId')
      .distinct()
      .where('closedAt', 'is', null)
      .where(isReportedElsewhere)
      .execute();
    for (const { vehicleId } of moved) {
      await notifyingTransaction(app, async (tx, notify) => {
        const vehicle = await lockVehicles(tx, [vehicleId]).executeTakeFirst();
        if (vehicle) await followSignal(app, tx, vehicle, notify);
        else await closeOutdated(tx, vehicleId, app.clock.now());
      });
    }
    return sweepEveryMs;
  },
};
