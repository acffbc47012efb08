import type { Job } from './core/jobs';
import { forgetScopeExits } from './core/scope-exits-job';
import { forgetOldNotifications } from './features/notifications/cleanup-job';
import { removeOrphanPhotos } from './features/photos/orphans-job';

export const jobs: Job[] = [removeOrphanPhotos, forgetScopeExits];
