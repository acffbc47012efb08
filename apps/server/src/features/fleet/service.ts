import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { FleetMessage, Focus } from '@fleet/domain/fleet-feed';
import { refuse } from '@fleet/domain/refusal';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { follow } from '../../core/follow';
import { FleetWatch } from './fleet-watch';

const sendEveryMs = 250;

const watchKey = (actor: Actor, watchId: string) => `${actor.sessionId} ${watchId}`;

/** A snapshot of the actor's whole scope, then its changes. */
export async function* watchFleet(
  first: Actor,
  app: App,
  { watchId = randomUUID(), ...focus }: Focus & { watchId?: string },
  signal: AbortSignal | undefined,
): AsyncGenerator<FleetMessage> {
  const key = watchKey(first, watchId);
  let watch: FleetWatch | undefined;
  try {
    for await (const { actor } of follow(first, app, signal, { everyMs: sendEveryMs })) {
      const isFirst = !watch;
      watch ??= new FleetWatch(actor, app.fleet, focus);
      app.fleet.audience.join(watch, actor);
      if (isFirst) {
        app.fleet.watches.set(key, watch);
        for (const part of watch.snapshot()) {
          yield part;
          // Telemetry and other clients go on between the parts.
          await nextTurn();
        }
      } else {
        const message = watch.nextMessage(actor);
        if (message) yield message;
      }
    }
  } finally {
    if (watch) app.fleet.audience.leave(watch);
    // After a reconnect, the key may already belong to the new socket's watch.
    if (app.fleet.watches.get(key) === watch) app.fleet.watches.delete(key);
  }
}

export function refocus(
  actor: Actor,
  app: App,
  { watchId, ...focus }: Focus & { watchId: string },
) {
  const watch = app.fleet.watches.get(watchKey(actor, watchId));
  watch?.refocus(focus);
  return watch ? undefined : refuse('notFound');
}
