import { historySchema } from '@fleet/domain/history';
import { router, run, staffProcedure } from '../../core/procedures';
import { vehicleHistory } from './service';

export const historyRouter = router({
  history: staffProcedure.input(historySchema).query(run(vehicleHistory)),
});
