import { z } from 'zod';
import { id, instant, text } from './fields';
import type { Task, TaskType } from './task';
import type { Vehicle } from './vehicle';

/** Those that a lead makes by hand. A shift plan has one for every type of task. */
export const batchTypes = ['charging', 'maintenance', 'collection'] as const;
export type BatchType = (typeof batchTypes)[number] | 'redeployment' | 'inspection';

export const batchStatuses = ['draft', 'active', 'completed', 'cancelled'] as const;
export type BatchStatus = (typeof batchStatuses)[number];

export type BatchItemState = 'pending' | 'done' | 'skipped';

export const taskTypeOfBatch = {
  charging: 'charge',
  maintenance: 'repair',
  collection: 'collect',
  redeployment: 'redeploy',
  inspection: 'inspect',
} as const satisfies Record<BatchType, TaskType>;

export const batchTypeOfTask = {
  charge: 'charging',
  repair: 'maintenance',
  collect: 'collection',
  redeploy: 'redeployment',
  inspect: 'inspection',
} as const satisfies Record<TaskType, BatchType>;

export interface Batch {
  id: string;
  type: BatchType;
  unitId: string;
  assigneeId: string | null;
  assigneeName: string | null;
  status: BatchStatus;
  dueAt: string | null;
  createdBy: string;
  createdAt: string;
  /** How many items are in each state. */
  progress: Record<BatchItemState, number>;
}

export interface BatchItem {
  id: string;
  batchId: string;
  vehicleId: string;
  qrCode: string;
  /** Null until the batch is active. */
  taskId: string | null;
  order: number;
  state: BatchItemState;
  /** Null on a skipped item means that its task was cancelled. */
  skipReason: string | null;
  doneAt: string | null;
}

export interface BatchWithItems extends Batch {
  items: BatchItem[];
}

/** A vehicle that was left out because it is in another active batch. */
export interface BatchConflict {
  vehicleId: string;
  qrCode: string;
  /** Null when that batch is outside the person's scope. */
  batchId: string | null;
}

/** The rows that one update of a task or a batch item touched, as they now stand. */
export interface WorkChange {
  /** Null for late work by someone who no longer sees it. */
  task: Task | null;
  item: BatchItem | null;
  batch: Batch | null;
  /** Only when its status changed. */
  vehicle: Vehicle | null;
}

export const maxBatchSize = 500;
const maxSkipReasonLength = 200;

const vehicleIds = z.array(id).min(1, 'chooseVehicle').max(maxBatchSize, 'tooMany');

export const newBatchSchema = z.object({
  type: z.enum(batchTypes),
  unitId: z.string('required').pipe(id),
  vehicleIds,
  assigneeId: id.nullish(),
  dueAt: instant.nullish(),
  draft: z.boolean().optional(),
});
export type NewBatch = z.infer<typeof newBatchSchema>;

export const batchAdditionSchema = z.object({ id, vehicleIds });
export type BatchAddition = z.infer<typeof batchAdditionSchema>;

export const batchRemovalSchema = z.object({ id, vehicleId: id });
export type BatchRemoval = z.infer<typeof batchRemovalSchema>;

export const itemOutcomeSchema = z
  .object({ state: z.enum(['done', 'skipped']), skipReason: text(maxSkipReasonLength).nullish() })
  .refine(({ state, skipReason }) => state === 'done' || Boolean(skipReason), {
    error: 'reasonRequired',
    path: ['skipReason'],
  });
export type ItemOutcome = z.infer<typeof itemOutcomeSchema>;

/** An item is named by its id, or by its batch and its vehicle. */
export const batchItemUpdateSchema = itemOutcomeSchema
  .safeExtend({
    id: id.optional(),
    batchId: id.optional(),
    vehicleId: id.optional(),
    /** With it, a late Done still counts when the task has since left the batch. */
    taskId: id.nullish(),
  })
  .refine((item) => item.id ?? (item.batchId && item.vehicleId), {
    error: 'Give id, or batchId and vehicleId',
    path: ['id'],
  });
export type BatchItemUpdate = z.infer<typeof batchItemUpdateSchema>;

export function isFinished({ status }: Pick<Batch, 'status'>): boolean {
  return status === 'completed' || status === 'cancelled';
}

export function batchSize({ progress }: Pick<Batch, 'progress'>): number {
  return progress.pending + progress.done + progress.skipped;
}

/** The batch with these as its items. It completes when none is pending. */
export function withNewItems(batch: Batch, items: BatchItem[]): BatchWithItems {
  const progress = { pending: 0, done: 0, skipped: 0 };
  for (const { state } of items) progress[state] += 1;
  const status = batch.status === 'active' && !progress.pending ? 'completed' : batch.status;
  return { ...batch, status, progress, items };
}
