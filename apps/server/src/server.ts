import compress from '@fastify/compress';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { pino } from 'pino';
import type { App } from './app';
import type { Config } from './config';
import { Allowances } from './core/allowances';
import { ChangeListener } from './core/change-listener';
import { answerError } from './core/http';
import { startJobs } from './core/jobs';
import { securityHeaders } from './core/security-headers';
import { startSweeps } from './core/sweeps';
import { trpcRoutes } from './core/trpc-routes';
import { webAppRoutes } from './core/web-app-routes';
import { connect, type Database } from './db/connect';
import { migrate } from './db/migrate';
import { withTimeLimits } from './db/time-limits';
import { associationRoutes } from './features/auth/association-routes';
import { CommandCourier } from './features/commands/courier';
import { exportRoutes } from './features/exports/routes';
import { LiveFleet } from './features/fleet/live-fleet';
import { observeRequests } from './features/health/metrics';
import { healthRoutes } from './features/health/routes';
import { importRoutes } from './features/imports/routes';
import { photoRoutes } from './features/photos/routes';
import { startRecording } from './features/rider-platform/recording';
import { Census } from './features/stats/census';
import { telemetryRoutes } from './features/telemetry/routes';
import { ZoneReader } from './features/zones/zone-reader';
import { jobs, sweeps } from './jobs';
import type { Ports } from './ports';
import { appRouter } from './router';

export interface Server {
  app: App;
  /** Not yet listening, so that an entry point can add routes. Closing it stops everything. */
  http: FastifyInstance;
}

/** Migrates the database and builds one server. Ports come from a function, as some use its pool. */
export async function createServer(
  config: Config,
  portsFor: (db: Database) => Ports,
): Promise<Server> {
  const log = pino({ level: config.LOG_LEVEL });
  const db = connect(withTimeLimits(config), log);
  const ports = portsFor(db);
  const changes = new ChangeListener(config, log);
  const fleet = new LiveFleet({ db, log, changes, clock: ports.clock });
  const courier = new CommandCourier({ ...ports, db, log });
  const census = new Census({ db, changes, fleet, clock: ports.clock });
  const allowances = new Allowances();
  const app: App = {
    ...ports,
    config,
    db,
    log,
    allowances,
    changes,
    fleet,
    census,
    courier,
    zoneReader: new ZoneReader(),
  };

  // With pino's own type, the result would be no plain FastifyInstance.
  const loggerInstance: FastifyBaseLogger = log;
  const http = Fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.TRUSTED_PROXIES.length > 0 && config.TRUSTED_PROXIES,
    requestTimeout: 300_000,
    routerOptions: { maxParamLength: 1000 },
  });
  // Fastify runs these last to first.
  http.addHook('onClose', () => db.destroy());
  http.addHook('onClose', () => changes.close());
  http.addHook('onClose', () => fleet.close());
  http.addHook('onClose', () => courier.close());

  try {
    const patient = connect(config.DATABASE_URL, log);
    await migrate(patient).finally(() => patient.destroy());
    await changes.open();
    await fleet.open();
    const worker = await startJobs(app, jobs);
    http.addHook('onClose', () => worker.stop());
    await startRecording(app);
    const sweeping = startSweeps(app, sweeps);
    http.addHook('onClose', () => sweeping.stop());
    await addRoutes(http, app);
  } catch (error) {
    await http.close();
    throw error;
  }
  return { app, http };
}

async function addRoutes(http: FastifyInstance, app: App): Promise<void> {
  http.setErrorHandler(answerError);
  observeRequests(http, app);
  healthRoutes(http, app);
  associationRoutes(http, app);
  await http.register((scope) => telemetryRoutes(scope, app));
  await http.register((scope) => staffRoutes(scope, app));
}

/** In a scope of their own, so that telemetry does not pay for what browsers and phones need. */
async function staffRoutes(http: FastifyInstance, app: App): Promise<void> {
  await securityHeaders(http, app.config);
  await http.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    zlibOptions: { level: 1 },
  });
  await http.register((scope) => trpcRoutes(scope, app, appRouter));
  await http.register((scope) => photoRoutes(scope, app));
  await http.register((scope) => importRoutes(scope, app));
  exportRoutes(http, app);
  if (app.config.webRoot) await webAppRoutes(http, app.config.webRoot);
}
