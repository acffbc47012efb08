import { router } from '../../core/procedures';

export const scanRouter = router({});
