import { statsFilterSchema } from '@fleet/domain/stats';
import { router, runLive, staffProcedure } from '../../core/procedures';
import { statsByUnit } from './service';

export const statsRouter = router({
  // Telemetry and the passing of time change these figures too, and neither is announced.
  byUnit: staffProcedure
    .input(statsFilterSchema.prefault({}))
    .subscription(runLive(statsByUnit, { everyMs: 1500 })),
});
