import { router } from '../../core/procedures';

export const statsRouter = router({});
