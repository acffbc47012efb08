import { router } from '../../core/procedures';

export const devicesRouter = router({});
