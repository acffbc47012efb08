import { topics } from '@fleet/domain/topic';
import { follow } from '../../core/follow';
import { router, staffProcedure } from '../../core/procedures';

export const liveRouter = router({
  /** The topics to read again: all of them at first, and whenever the person's reach changes. */
  changes: staffProcedure.subscription(async function* ({ ctx, signal }) {
    // In a large fleet something is always changing, and each message makes a client read lists again.
    const pace = { topics, everyMs: 60_000, restMs: 250, longestRestMs: 3000 };
    let lastReach: string | undefined;
    for await (const turn of follow(ctx.actor, ctx.app, signal, pace)) {
      const reach = [turn.actor.role, ...turn.actor.unitIds].sort().join();
      if (reach !== lastReach) yield [...topics];
      else if (turn.topics.length) yield turn.topics;
      lastReach = reach;
    }
  }),
});
