import { router } from '../../core/procedures';

export const batchesRouter = router({});

export const batchItemsRouter = router({});
