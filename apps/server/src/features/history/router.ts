import { router } from '../../core/procedures';

export const historyRouter = router({});
