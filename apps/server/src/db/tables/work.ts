import type { BatchItemState, BatchStatus, BatchType } from '@fleet/domain/batch';
import type { Notice } from '@fleet/domain/notification';
import type { TaskOrigin, TaskStatus, TaskType } from '@fleet/domain/task';
import type { Generated } from 'kysely';
import type { DefaultedInstant, Instant, Json } from './columns';

export interface WorkTables {
  batches: {
    id: Generated<string>;
    type: BatchType;
    unitId: string;
    assigneeId: string | null;
    status: BatchStatus;
    dueAt: Instant | null;
    createdBy: string;
    createdAt: Instant;
  };
  batchItems: {
    id: Generated<string>;
    batchId: string;
    /** Follows the batch's status by itself. */
    batchStatus: Generated<BatchStatus>;
    vehicleId: string;
    taskId: string | null;
    order: number;
    state: Generated<BatchItemState>;
    skipReason: string | null;
    doneAt: Instant | null;
  };
  tasks: {
    id: Generated<string>;
    vehicleId: string;
    type: TaskType;
    unitId: string;
    zoneId: string | null;
    assigneeId: string | null;
    status: Generated<TaskStatus>;
    dueAt: Instant | null;
    batchId: string | null;
    note: string | null;
    origin: Generated<TaskOrigin>;
    /** The vehicle's level when the task was made. */
    startBatteryPct: number | null;
    createdAt: DefaultedInstant;
    /** When it was done or cancelled. */
    closedAt: Instant | null;
    closedBy: string | null;
    closeReason: string | null;
    /** Since a person closed it, its cause has gone, so a rule may act if the cause comes back. */
    causeEnded: Generated<boolean>;
  };
  notifications: {
    id: Generated<string>;
    staffId: string;
    notice: Json<Notice>;
    createdAt: Instant;
    readAt: Instant | null;
  };
}
