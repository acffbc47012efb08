import { expect, test } from 'vitest';
import { pendingWork } from './pending-work';

const me = { id: '1', displayName: 'Omar' };
const task = { id: '7', status: 'open', assigneeId: null };
const batch = { status: 'active', items: [{ taskId: '7', state: 'pending' }] };

const step = (status) => ({ kind: 'tasks.update', body: { id: '7', status }, createdAt: 0 });
const skip = {
  kind: 'batchItems.update',
  body: { id: '3', taskId: '7', state: 'skipped', skipReason: 'Gone' },
  createdAt: 0,
};

test('an unsent Complete shows on the item and completes the batch', () => {
  expect(pendingWork([step('done'), skip], me).onBatch(batch)).toMatchObject({
    status: 'completed',
    progress: { pending: 0, done: 1, skipped: 0 },
  });
});

test('an unsent Skip shows on the task', () => {
  expect(pendingWork([skip, step('done')], me).onTask(task).status).toBe('cancelled');
});

test('an unsent Accept gives way once a colleague is known to have the task', () => {
  const pending = pendingWork([step('accepted')], me);
  const taken = { ...task, status: 'accepted', assigneeId: '2' };
  expect(pending.onTask(task)).toMatchObject({ status: 'accepted', assigneeId: me.id });
  expect(pending.onTask(taken)).toEqual(taken);
});
