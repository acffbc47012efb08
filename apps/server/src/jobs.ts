import type { Job } from './core/jobs';
import { forgetScopeExits } from './core/scope-exits-job';
import { forgetExpiredSignIns } from './features/auth/expiry-job';
import { forgetOldNotifications } from './features/notifications/cleanup-job';
import { removeOrphanPhotos } from './features/photos/orphans-job';
import { forgetRoutes } from './features/routes/forget-routes-job';
import { cleanUpTelemetry } from './features/telemetry/cleanup-job';

export const jobs: Job[] = [
  forgetOldNotifications,
  forgetExpiredSignIns,
  cleanUpTelemetry,
  removeOrphanPhotos,
  forgetRoutes,
  forgetScopeExits,
];
