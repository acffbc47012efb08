import { router } from '../../core/procedures';

export const nearestRouter = router({});
