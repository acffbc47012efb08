import { mergeRouters, router } from './core/procedures';
import { auditRouter } from './features/audit/router';
import { authRouter } from './features/auth/router';
import { batchesRouter, batchItemsRouter } from './features/batches/router';
import { commandsRouter } from './features/commands/router';
import { custodyRouter } from './features/custody/router';
import { devicesRouter } from './features/devices/router';
import { dutyRouter } from './features/duty/router';
import { fleetRouter } from './features/fleet/router';
import { geocoderRouter } from './features/geocoder/router';
import { historyRouter } from './features/history/router';
import { liveRouter } from './features/live/router';
import { nearestRouter } from './features/nearest/router';
import { notificationsRouter } from './features/notifications/router';
import { registryRouter } from './features/registry/router';
import { reportsRouter } from './features/reports/router';
import { riderPlatformRouter } from './features/rider-platform/router';
import { routesRouter } from './features/routes/router';
import { rulesRouter } from './features/rules/router';
import { scanRouter } from './features/scan/router';
import { searchesRouter } from './features/searches/router';
import { settingsRouter } from './features/settings/router';
import { shiftRouter } from './features/shift/router';
import { staffRouter } from './features/staff/router';
import { statsRouter } from './features/stats/router';
import { statusRouter } from './features/status/router';
import { swapsRouter } from './features/swaps/router';
import { tasksRouter } from './features/tasks/router';
import { timelineRouter } from './features/timeline/router';
import { unitsRouter } from './features/units/router';
import { vehiclesRouter } from './features/vehicles/router';
import { zonesRouter } from './features/zones/router';

export const appRouter = router({
  audit: auditRouter,
  auth: authRouter,
  batches: batchesRouter,
  batchItems: batchItemsRouter,
  commands: commandsRouter,
  devices: devicesRouter,
  duty: dutyRouter,
  geocoder: geocoderRouter,
  live: liveRouter,
  notifications: notificationsRouter,
  reports: reportsRouter,
  routes: routesRouter,
  rules: rulesRouter,
  searches: searchesRouter,
  settings: settingsRouter,
  shift: shiftRouter,
  staff: staffRouter,
  stats: statsRouter,
  tasks: mergeRouters(tasksRouter, swapsRouter),
  units: unitsRouter,
  vehicles: mergeRouters(
    vehiclesRouter,
    custodyRouter,
    fleetRouter,
    historyRouter,
    nearestRouter,
    registryRouter,
    riderPlatformRouter,
    scanRouter,
    statusRouter,
    timelineRouter,
  ),
  zones: zonesRouter,
});

export type AppRouter = typeof appRouter;
