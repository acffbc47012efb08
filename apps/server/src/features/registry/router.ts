import { router } from '../../core/procedures';

export const registryRouter = router({});
