import { createHash, timingSafeEqual } from 'node:crypto';
import { isOffline } from '@fleet/domain/vehicle';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { App } from '../../app';
import { bearerToken } from '../../core/http';
import { mapInTurns } from '../../core/in-turns';

/** Machines call these many times a second. They are counted, and logged only when they fail. */
const unloggedRoutes = new Set(['/telemetry', '/healthz', '/readyz', '/metrics']);

const digest = (text: string) => createHash('sha256').update(text).digest();

/** Times and logs every request, and serves /metrics to whoever holds the token. */
export function observeRequests(http: FastifyInstance, app: App): void {
  const registry = new Registry();
  const seconds = new Histogram({
    name: 'fleet_http_request_seconds',
    help: 'Time to answer a request',
    labelNames: ['route', 'status'],
    registers: [registry],
  });
  http.addHook('onResponse', (request, { statusCode: status, elapsedTime }, done) => {
    const route = routeOf(request, status);
    seconds.observe({ route, status }, elapsedTime / 1000);
    if (status >= 400 || !unloggedRoutes.has(route)) {
      request.log.info({ method: request.method, route, status, ms: Math.round(elapsedTime) });
    }
    done();
  });

  const token = app.config.METRICS_TOKEN;
  if (token) addGauges(registry, app);
  http.get('/metrics', async (request, reply) => {
    if (!token || !timingSafeEqual(digest(token), digest(bearerToken(request) ?? ''))) {
      return reply.code(401).send({ message: 'Send METRICS_TOKEN as a bearer token.' });
    }
    return reply.type(registry.contentType).send(await registry.metrics());
  });
}

/** Never a name that a caller made up, nor a query string, which may hold personal data. */
function routeOf({ routeOptions, params }: FastifyRequest, status: number): string {
  const { path } = params as { path?: string };
  const isProcedure = path && status === 200 && !path.includes(',');
  return isProcedure ? `/trpc/${path}` : (routeOptions.url ?? 'other');
}

function addGauges(registry: Registry, { fleet, clock }: App): void {
  const gauge = (name: string, help: string, read: () => number | Promise<number>) =>
    new Gauge({
      name,
      help,
      registers: [registry],
      async collect() {
        this.set(await read());
      },
    });
  async function countOffline(): Promise<number> {
    const nowMs = clock.now().getTime();
    const flags = await mapInTurns([...fleet.vehicles()], (each) => isOffline(each, nowMs));
    return flags.filter(Boolean).length;
  }

  collectDefaultMetrics({ register: registry });
  gauge('fleet_vehicles', 'Vehicles that are not retired', () => [...fleet.vehicles()].length);
  gauge('fleet_vehicles_offline', 'Vehicles silent for over 30 minutes', countOffline);
  gauge(
    'fleet_live_clients',
    'Apps that follow the fleet on this server',
    () => fleet.watches.size,
  );
}
