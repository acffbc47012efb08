import { router } from '../../core/procedures';

export const geocoderRouter = router({});
