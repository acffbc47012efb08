import { subDays } from 'date-fns/subDays';
import type { Job } from '../../core/jobs';

const keptForDays = 30;

export const forgetOldNotifications: Job = {
  name: 'forget-old-notifications',
  schedule: '50 3 * * *',
  run: ({ db, clock }) =>
    db
      .deleteFrom('notifications')
      .where('createdAt', '<', subDays(clock.now(), keptForDays).toISOString())
      .execute(),
};
