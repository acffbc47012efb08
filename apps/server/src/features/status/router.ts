import { router } from '../../core/procedures';

export const statusRouter = router({});
