import { z } from 'zod';
import { id, instant, note } from './fields';
import { refuse, type Refusal } from './refusal';
import { canLead, type Staff } from './staff';

export const taskTypes = ['charge', 'repair', 'collect', 'redeploy', 'inspect'] as const;
export type TaskType = (typeof taskTypes)[number];

/** What Accept, Start and Complete lead to, in that order. */
const taskSteps = ['accepted', 'in_progress', 'done'] as const;
export type TaskStep = (typeof taskSteps)[number];
export type TaskStatus = 'open' | TaskStep | 'cancelled';

/** A task that a batch made ends with the batch. One that it adopted outlives it. */
export type TaskOrigin = 'lead' | 'batch' | 'rule';

export interface Task {
  id: string;
  vehicleId: string;
  qrCode: string;
  type: TaskType;
  unitId: string;
  zoneId: string | null;
  assigneeId: string | null;
  assigneeName: string | null;
  status: TaskStatus;
  dueAt: string | null;
  batchId: string | null;
  note: string | null;
  /** When it was done or cancelled. */
  closedAt: string | null;
  /** For a charge task that is done: whether the battery has been seen to rise. */
  swapVerified?: boolean | null;
}

export const maxListedTasks = 1000;

export const newTaskSchema = z.object({
  vehicleId: z.string().min(1, 'chooseVehicle').pipe(id),
  type: z.enum(taskTypes),
  assigneeId: id.nullish(),
  dueAt: instant.nullish(),
  note: note.nullish(),
});
export type NewTask = z.infer<typeof newTaskSchema>;

/** For a task or a batch. Null hands it back to the unit. */
export const assignmentSchema = z.object({ id, assigneeId: id.nullable() });
export type Assignment = z.infer<typeof assignmentSchema>;

export const dueChangeSchema = z.object({ id, dueAt: instant.nullable() });
export type DueChange = z.infer<typeof dueChangeSchema>;

export const taskUpdateSchema = z.object({ id, status: z.enum(taskSteps) });
export type TaskUpdate = z.infer<typeof taskUpdateSchema>;

export const taskFilterSchema = z.object({
  vehicleId: id.optional(),
  zoneId: id.optional(),
  /** With its descendants, for those who see them. */
  unitId: id.optional(),
  /** The tasks done today, in place of the open ones. */
  doneToday: z.boolean().optional(),
});
export type TaskFilter = z.infer<typeof taskFilterSchema>;

export function isOpen({ status }: Pick<Task, 'status'>): boolean {
  return status !== 'done' && status !== 'cancelled';
}

export function isOverdue(task: Pick<Task, 'status' | 'dueAt'>, nowMs: number): boolean {
  return isOpen(task) && task.dueAt !== null && Date.parse(task.dueAt) < nowMs;
}

/** Whether Done also sets `collected`. The status rules let an operator do that only in a batch. */
export function marksCollected(task: Pick<Task, 'type' | 'batchId'>, by: Pick<Staff, 'role'>) {
  return task.type === 'collect' && (task.batchId !== null || canLead(by));
}

function stepsLeft(status: TaskStatus): TaskStep[] {
  if (status === 'cancelled') return [];
  return taskSteps.slice(status === 'open' ? 0 : taskSteps.indexOf(status) + 1);
}

function isSomeoneElses({ assigneeId }: Task, staffId: string): boolean {
  return assigneeId !== null && assigneeId !== staffId;
}

/** The step to offer this person, if the task is theirs to take. */
export function nextStep(task: Task, staffId: string): TaskStep | undefined {
  return isSomeoneElses(task, staffId) ? undefined : stepsLeft(task.status)[0];
}

/**
 * The first to accept a task has it. Anyone may complete it, because the work is then a fact.
 * A step that is already behind it changes nothing, and gives back the same object.
 */
export function takeStep(
  task: Task,
  step: TaskStep,
  by: Pick<Staff, 'id' | 'displayName'>,
  at: string,
): Task | Refusal {
  if (task.status === 'cancelled') return refuse('taskCancelled');
  if (step !== 'done' && isSomeoneElses(task, by.id)) {
    return refuse('taskTaken', { name: task.assigneeName ?? '' });
  }
  if (!stepsLeft(task.status).includes(step)) return task;
  return {
    ...task,
    status: step,
    assigneeId: by.id,
    assigneeName: by.displayName,
    closedAt: step === 'done' ? at : null,
  };
}
