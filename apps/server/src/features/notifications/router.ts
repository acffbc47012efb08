import { id } from '@fleet/domain/fields';
import { z } from 'zod';
import { pageInput } from '../../core/page';
import { router, run, staffProcedure } from '../../core/procedures';
import { listNotifications, markRead } from './service';

export const notificationsRouter = router({
  list: staffProcedure.input(pageInput.prefault({})).query(run(listNotifications)),
  markRead: staffProcedure.input(z.object({ upToId: id })).mutation(run(markRead)),
});
