import type { Actor } from '../../core/actor';
import { recipients } from '../tasks/assignee';
import type { BatchRow } from './fill';

export function batchNotices(
  kind: 'batchAssigned' | 'batchExtended',
  actor: Actor,
  batch: BatchRow,
  count: number,
) {
  if (batch.status !== 'active' || !count) return [];
  const notice = {
    kind,
    byName: actor.displayName,
    batchId: batch.id,
    batchType: batch.type,
    count,
  };
  return recipients(actor, batch).map((staffId) => ({ staffId, notice }));
}
