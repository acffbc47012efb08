import { topics } from '@fleet/domain/topic';
import { follow } from '../../core/follow';
import { router, staffProcedure } from '../../core/procedures';

export const liveRouter = router({
  /** The topics to read again. The first message names all, since any may have been missed. */
  changes: staffProcedure.subscription(async function* ({ ctx, signal }) {
    const pace = { topics, everyMs: 60_000, restMs: 250 };
    let isFirst = true;
    for await (const turn of follow(ctx.actor, ctx.app, signal, pace)) {
      if (isFirst) yield [...topics];
      else if (turn.topics.length) yield turn.topics;
      isFirst = false;
    }
  }),
});
