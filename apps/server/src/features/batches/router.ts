import { actionEnvelope } from '@fleet/domain/action';
import {
  batchAdditionSchema,
  batchItemUpdateSchema,
  batchRemovalSchema,
  batchStatuses,
  newBatchSchema,
} from '@fleet/domain/batch';
import { byId } from '@fleet/domain/fields';
import { assignmentSchema, dueChangeSchema } from '@fleet/domain/task';
import { z } from 'zod';
import { pageInput } from '../../core/page';
import { leadProcedure, router, run, staffProcedure } from '../../core/procedures';
import { updateBatchItem } from '../tasks/progress';
import { getBatch, listActiveBatches, listBatches } from './list';
import {
  activateBatch,
  addVehicles,
  assignBatch,
  cancelBatch,
  createBatch,
  removeVehicle,
  setBatchDue,
} from './service';

const statuses = z.array(z.enum(batchStatuses)).min(1).max(batchStatuses.length).optional();

export const batchesRouter = router({
  list: staffProcedure.input(pageInput.extend({ statuses }).prefault({})).query(run(listBatches)),
  active: staffProcedure.query(run(listActiveBatches)),
  get: staffProcedure.input(byId).query(run(getBatch)),

  create: leadProcedure.input(newBatchSchema).mutation(run(createBatch)),
  addVehicles: leadProcedure.input(batchAdditionSchema).mutation(run(addVehicles)),
  removeVehicle: leadProcedure.input(batchRemovalSchema).mutation(run(removeVehicle)),
  activate: leadProcedure.input(byId).mutation(run(activateBatch)),
  assign: leadProcedure.input(assignmentSchema).mutation(run(assignBatch)),
  setDue: leadProcedure.input(dueChangeSchema).mutation(run(setBatchDue)),
  cancel: leadProcedure.input(byId).mutation(run(cancelBatch)),
});

export const batchItemsRouter = router({
  update: staffProcedure
    .input(batchItemUpdateSchema.safeExtend(actionEnvelope.shape))
    .mutation(run(updateBatchItem)),
});
