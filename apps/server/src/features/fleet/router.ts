import { focusSchema } from '@fleet/domain/fleet-feed';
import { z } from 'zod';
import { router, run, staffProcedure } from '../../core/procedures';
import { refocus, watchFleet } from './service';

export const fleetRouter = router({
  inViewport: staffProcedure
    .input(focusSchema.extend({ watchId: z.uuid().optional() }).prefault({}))
    .subscription(({ ctx, input, signal }) => watchFleet(ctx.actor, ctx.app, input, signal)),

  /** Moves a subscription's viewport without a new snapshot. Send it over the same socket. */
  refocus: staffProcedure.input(focusSchema.extend({ watchId: z.uuid() })).mutation(run(refocus)),
});
