import { realPorts } from '@fleet/server/adapters/index';
import type { Config } from '@fleet/server/config';
import type { Mail } from '@fleet/server/ports';
import { createServer } from '@fleet/server/server';
import { baseMapRoutes } from './base-map/routes';
import type { City } from './city/city';
import { ownUrl } from './dev-config';
import { panelRoutes } from './panel-routes';
import { commandRoutes } from './simulator/command-routes';
import { Simulator } from './simulator/simulator';
import { withFaults } from './stand-ins/faults';
import { riderPlatformRoutes } from './stand-ins/rider-platform';
import { sessionRoutes } from './stand-ins/session-routes';

/** The real server, with the stand-ins handed in and their routes added. Not yet listening. */
export async function createDevServer(config: Config, city: City | undefined, mails: Mail[]) {
  const faults = { routing: false, push: false, riders: false };
  const { app, http } = await createServer(config, (db) =>
    withFaults(realPorts(config, db), faults),
  );
  const simulator = city && new Simulator(app, city, ownUrl(config));

  sessionRoutes(http, app);
  await commandRoutes(http, config.TELEMETRY_SECRET[0], (command) => simulator?.obey(command));
  if (config.RIDER_WEBHOOK_SECRET) {
    await riderPlatformRoutes(http, config.RIDER_WEBHOOK_SECRET, () => faults.riders);
  }
  await panelRoutes(http, app, { faults, mails, simulator });
  if (city?.town) baseMapRoutes(http, city.town);
  return { app, http, simulator };
}
