import { router } from '../../core/procedures';

export const notificationsRouter = router({});
