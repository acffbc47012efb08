import type { Job } from './core/jobs';
import { shortenOldReceipts } from './core/receipts-job';
import { forgetScopeExits } from './core/scope-exits';
import type { Sweep } from './core/sweeps';
import { forgetExpiredSignIns } from './features/auth/expiry-job';
import { sweepCommands } from './features/commands/sweep';
import { forgetOldNotifications } from './features/notifications/cleanup-job';
import { removeOrphanPhotos } from './features/photos/orphans-job';
import { spreadModelRanges } from './features/registry/range-sweep';
import { deliverStatusEvents } from './features/rider-platform/delivery-sweep';
import { reviewRecording } from './features/rider-platform/recording';
import { forgetRoutes } from './features/routes/forget-routes-job';
import { applyWorkRules } from './features/rules/rules-job';
import { watchSoughtVehicles } from './features/searches/sweep';
import { verifySwaps } from './features/swaps/verify';
import { moveTasksWithVehicles } from './features/tasks/follow-vehicles-job';
import { cleanUpTelemetry } from './features/telemetry/cleanup-job';

export const jobs: Job[] = [
  forgetOldNotifications,
  forgetExpiredSignIns,
  cleanUpTelemetry,
  removeOrphanPhotos,
  forgetRoutes,
  forgetScopeExits,
  shortenOldReceipts,
  reviewRecording,
  applyWorkRules,
  moveTasksWithVehicles,
];

export const sweeps: Sweep[] = [
  sweepCommands,
  deliverStatusEvents,
  verifySwaps,
  watchSoughtVehicles,
  spreadModelRanges,
];
