import { setTimeout as sleep } from 'node:timers/promises';
import { isRefusal } from '@fleet/domain/refusal';
import type { Topic } from '@fleet/domain/topic';
import type { App } from '../app';
import { loadActor, type Actor } from './actor';
import type { Change } from './changes';
import { Refused } from './refused';
import { seesUnit } from './scope';

export interface Pace {
  /** Changes of these topics start a turn. */
  topics?: readonly Topic[];
  /** A turn comes after this long even when nothing was announced. */
  everyMs: number;
  /** The rest after each turn, in which further changes gather. */
  restMs?: number;
  /** While changes come in every rest, the rests grow to this. */
  longestRestMs?: number;
}

const restGrowth = 1.3;

function concerns(actor: Actor, { unitIds, staffIds, vehicleIds }: Change): boolean {
  if (unitIds) return unitIds.some((unitId) => seesUnit(actor, unitId));
  return staffIds ? staffIds.includes(actor.id) : !vehicleIds;
}

/**
 * The heartbeat of every subscription: a first turn at once, then one whenever there may be news.
 * Each turn brings the actor's access as it now stands. It throws when the session ends.
 */
export async function* follow(first: Actor, app: App, signal: AbortSignal | undefined, pace: Pace) {
  const { restMs: shortestRestMs = 0, longestRestMs = shortestRestMs } = pace;
  let restMs = shortestRestMs;
  let actor = first;
  const changed = new Set<Topic>();
  // Access may have changed between the caller's check and our first listening.
  const access = { stale: true };
  let wake: (() => void) | undefined;

  const hear = (change: Change) => {
    if (!concerns(actor, change)) return;
    if (change.staffIds || change.topic === 'units') access.stale = true;
    if (pace.topics?.includes(change.topic)) changed.add(change.topic);
    if (access.stale || changed.size) wake?.();
  };
  app.changes.on('change', hear);
  signal?.addEventListener('abort', () => wake?.());

  try {
    while (!signal?.aborted) {
      if (access.stale || app.clock.now().getTime() >= Date.parse(actor.sessionExpiresAt)) {
        access.stale = false;
        const current = await loadActor(app, actor.sessionId);
        if (isRefusal(current)) throw new Refused(current);
        actor = current;
      }
      const topics = [...changed];
      changed.clear();
      yield { actor, topics };

      if (restMs) await sleep(restMs);
      restMs = changed.size ? Math.min(restMs * restGrowth, longestRestMs) : shortestRestMs;
      await new Promise<void>((resolve) => {
        const timer = setTimeout(resolve, pace.everyMs);
        wake = () => {
          clearTimeout(timer);
          resolve();
        };
        if (access.stale || changed.size || signal?.aborted) wake();
      });
    }
  } finally {
    app.changes.off('change', hear);
  }
}
