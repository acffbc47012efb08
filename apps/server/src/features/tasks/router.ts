import { actionEnvelope } from '@fleet/domain/action';
import { byId } from '@fleet/domain/fields';
import {
  assignmentSchema,
  newTaskSchema,
  dueChangeSchema,
  taskFilterSchema,
  taskUpdateSchema,
} from '@fleet/domain/task';
import { leadProcedure, router, run, runLive, staffProcedure } from '../../core/procedures';
import { listMyTasks, listTasks } from './list';
import { updateTask } from './progress';
import { assignTask, cancelTask, createTask, setTaskDue } from './service';

export const tasksRouter = router({
  mine: staffProcedure.subscription(
    runLive(listMyTasks, { topics: ['tasks'], everyMs: 60_000, restMs: 250 }),
  ),
  list: staffProcedure.input(taskFilterSchema.prefault({})).query(run(listTasks)),
  update: staffProcedure
    .input(taskUpdateSchema.extend(actionEnvelope.shape))
    .mutation(run(updateTask)),

  create: leadProcedure.input(newTaskSchema).mutation(run(createTask)),
  assign: leadProcedure.input(assignmentSchema).mutation(run(assignTask)),
  setDue: leadProcedure.input(dueChangeSchema).mutation(run(setTaskDue)),
  cancel: leadProcedure.input(byId).mutation(run(cancelTask)),
});
