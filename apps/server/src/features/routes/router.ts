import { router } from '../../core/procedures';

export const routesRouter = router({});
