import { router } from '../../core/procedures';

export const authRouter = router({});
