import { actionEnvelope } from '@fleet/domain/action';
import { byId } from '@fleet/domain/fields';
import { setStatusSchema } from '@fleet/domain/status-change';
import { pageInput } from '../../core/page';
import { router, run, staffProcedure } from '../../core/procedures';
import { listStatusChanges, setStatus } from './service';

export const statusRouter = router({
  setStatus: staffProcedure
    .input(setStatusSchema.extend(actionEnvelope.shape))
    .mutation(run(setStatus)),
  statusChanges: staffProcedure.input(byId.extend(pageInput.shape)).query(run(listStatusChanges)),
});
