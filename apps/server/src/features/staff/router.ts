import { router, run, staffProcedure } from '../../core/procedures';
import { getMe, listStaff } from './service';

export const staffRouter = router({
  me: staffProcedure.query(run(getMe)),
  list: staffProcedure.query(run(listStaff)),
});
