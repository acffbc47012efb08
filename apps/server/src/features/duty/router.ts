import { router } from '../../core/procedures';

export const dutyRouter = router({});
