import { subHours } from 'date-fns/subHours';
import type { Job } from './jobs';
import { scopeGraceHours } from './scope';

export const forgetScopeExits: Job = {
  name: 'forget-scope-exits',
  schedule: '40 * * * *',
  run: ({ db, clock }) =>
    db
      .deleteFrom('scopeExits')
      .where('at', '<', subHours(clock.now(), scopeGraceHours).toISOString())
      .execute(),
};
