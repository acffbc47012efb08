import { router } from '../../core/procedures';

export const commandsRouter = router({});
