import { router, run, staffProcedure } from '../../core/procedures';
import { listUnits } from './service';

export const unitsRouter = router({
  list: staffProcedure.query(run(listUnits)),
});
