import { byId } from '@fleet/domain/fields';
import { z } from 'zod';
import { router, run, staffProcedure } from '../../core/procedures';
import { readTimeline, timelineCursor } from './service';

export const timelineRouter = router({
  timeline: staffProcedure
    .input(byId.extend({ staffOnly: z.boolean().optional(), cursor: timelineCursor.nullish() }))
    .query(run(readTimeline)),
});
