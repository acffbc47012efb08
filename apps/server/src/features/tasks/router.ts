import { router } from '../../core/procedures';

export const tasksRouter = router({});
