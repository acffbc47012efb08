import { withNewItems, type BatchItem, type BatchWithItems } from '@fleet/domain/batch';
import { isRefusal } from '@fleet/domain/refusal';
import type { Staff } from '@fleet/domain/staff';
import { isOpen, takeStep, type Task, type TaskStep } from '@fleet/domain/task';
import type { QueuedAction } from './queue/queue-store';

/** An unsent update. That of a batch item counts as one of its task, as it does on the server. */
interface Move {
  taskId: string | null;
  to: TaskStep | 'skipped';
  skipReason?: string | null;
  at: string;
}

function toMoves(action: QueuedAction): Move[] {
  const at = new Date(action.createdAt).toISOString();
  if (action.kind === 'tasks.update')
    return [{ taskId: action.body.id, to: action.body.status, at }];
  if (action.kind === 'batchItems.update') return [{ ...action.body, to: action.body.state, at }];
  return [];
}

/** Shows tasks and batches as they will be once the server has accepted the unsent actions. */
export function pendingWork(unsent: QueuedAction[], me: Pick<Staff, 'id' | 'displayName'>) {
  const moves = unsent.flatMap(toMoves);
  const movesOf = (taskId: string | null) => moves.filter((move) => move.taskId === taskId);

  function moveTask(task: Task, { to, at }: Move): Task {
    if (to === 'skipped')
      return isOpen(task) ? { ...task, status: 'cancelled', closedAt: at } : task;
    const next = takeStep(task, to, me, at);
    return isRefusal(next) ? task : next;
  }

  function moveItem(item: BatchItem, { to, at, skipReason = null }: Move): BatchItem {
    if (item.state !== 'pending') return item;
    if (to === 'done') return { ...item, state: to, doneAt: at };
    return to === 'skipped' ? { ...item, state: to, skipReason } : item;
  }

  return {
    touches: (taskId: string | null) => movesOf(taskId).length > 0,
    onTask: (task: Task) => movesOf(task.id).reduce(moveTask, task),
    onBatch: (batch: BatchWithItems) =>
      withNewItems(
        batch,
        batch.items.map((item) => movesOf(item.taskId).reduce(moveItem, item)),
      ),
  };
}
