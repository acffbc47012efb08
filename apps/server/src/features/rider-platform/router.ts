import { byId } from '@fleet/domain/fields';
import { router, run, staffProcedure } from '../../core/procedures';
import { getDelivery } from './service';

export const riderPlatformRouter = router({
  riderPlatform: staffProcedure.input(byId).query(run(getDelivery)),
});
