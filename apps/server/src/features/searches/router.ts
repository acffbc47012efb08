import { actionEnvelope } from '@fleet/domain/action';
import { searchSchema } from '@fleet/domain/search';
import { router, run, staffProcedure } from '../../core/procedures';
import { listSought, logSearch } from './service';

export const searchesRouter = router({
  log: staffProcedure.input(searchSchema.extend(actionEnvelope.shape)).mutation(run(logSearch)),
  list: staffProcedure.query(run(listSought)),
});
