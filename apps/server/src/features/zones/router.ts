import { router, run, staffProcedure } from '../../core/procedures';
import { listZones } from './service';

export const zonesRouter = router({
  list: staffProcedure.query(run(listZones)),
});
