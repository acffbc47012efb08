import { byId } from '@fleet/domain/fields';
import { pageInput } from '../../core/page';
import { router, run, staffProcedure } from '../../core/procedures';
import { getVehicle, listVehicles } from './service';

export const vehiclesRouter = router({
  get: staffProcedure.input(byId).query(run(getVehicle)),
  list: staffProcedure.input(pageInput.prefault({})).query(run(listVehicles)),
});
