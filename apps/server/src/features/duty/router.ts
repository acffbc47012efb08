import { positionSchema } from '@fleet/domain/geo';
import { z } from 'zod';
import { leadProcedure, router, run, runLive, staffProcedure } from '../../core/procedures';
import { getMyDuty, listTeam, setDuty, sharePosition } from './service';

export const dutyRouter = router({
  mine: staffProcedure.query(run(getMyDuty)),
  set: staffProcedure.input(z.object({ onDuty: z.boolean() })).mutation(run(setDuty)),
  sharePosition: staffProcedure.input(positionSchema).mutation(run(sharePosition)),
  // Positions come too often to announce one by one, so they are read at a steady pace.
  team: leadProcedure.subscription(
    runLive(listTeam, { topics: ['duty', 'staff'], everyMs: 4000, restMs: 250 }),
  ),
});
