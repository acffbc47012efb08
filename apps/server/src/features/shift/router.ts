import { publicationSchema, shiftRequestSchema } from '@fleet/domain/shift';
import { statsFilterSchema } from '@fleet/domain/stats';
import { leadProcedure, router, run } from '../../core/procedures';
import { countWork, planShift } from './plan';
import { publishShift } from './publish';

export const shiftRouter = router({
  work: leadProcedure.input(statsFilterSchema.prefault({})).query(run(countWork)),
  plan: leadProcedure.input(shiftRequestSchema).mutation(run(planShift)),
  publish: leadProcedure.input(publicationSchema).mutation(run(publishShift)),
});
