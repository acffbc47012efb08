import { topics } from '@fleet/domain/topic';
import { follow } from '../../core/follow';
import { router, staffProcedure } from '../../core/procedures';

export const liveRouter = router({
  /** The topics to read again: all of them at first, and whenever the person's reach changes. */
  changes: staffProcedure.subscription(async function* ({ ctx, signal }) {
    const pace = { topics, everyMs: 60_000, restMs: 250 };
    let lastReach: string | undefined;
    for await (const turn of follow(ctx.actor, ctx.app, signal, pace)) {
      const reach = [turn.actor.role, ...turn.actor.unitIds].sort().join();
      if (reach !== lastReach) yield [...topics];
      else if (turn.topics.length) yield turn.topics;
      lastReach = reach;
    }
  }),
});
