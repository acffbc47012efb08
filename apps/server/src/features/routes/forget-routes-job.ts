import { subHours } from 'date-fns/subHours';
import type { Job } from '../../core/jobs';

const keptHours = 12;

/** Each route starts where a person stood, so old ones would add up to a trail of their movements. */
export const forgetRoutes: Job = {
  name: 'forget-routes',
  schedule: '25 * * * *',
  run: ({ db, clock }) =>
    db
      .deleteFrom('routes')
      .where('createdAt', '<', subHours(clock.now(), keptHours).toISOString())
      .execute(),
};
