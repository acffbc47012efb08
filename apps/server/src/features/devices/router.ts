import { adminProcedure, router, run } from '../../core/procedures';
import { listUnregistered } from './service';

export const devicesRouter = router({
  unregistered: adminProcedure.query(run(listUnregistered)),
});
