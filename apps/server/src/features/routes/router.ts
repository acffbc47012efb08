import { byId } from '@fleet/domain/fields';
import { routeRequest } from '@fleet/domain/route';
import { router, run, staffProcedure } from '../../core/procedures';
import { getRoute, planRoute } from './service';

export const routesRouter = router({
  plan: staffProcedure.input(routeRequest).mutation(run(planRoute)),
  get: staffProcedure.input(byId).query(run(getRoute)),
});
