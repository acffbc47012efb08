import { router } from '../../core/procedures';

export const reportsRouter = router({});
