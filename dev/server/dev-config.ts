import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { readSettings, settings, SettingsError, type Config } from '@fleet/server/config';
import { freePort } from './free-port';
import { commandPath } from './simulator/command-routes';
import { riderPlatformPath } from './stand-ins/rider-platform';

const loopback = '127.0.0.1';
const everywhere = '0.0.0.0';

/** No secret at all: whoever can reach the dev server can sign in to it anyway. */
const devSecret = 'sampletown-development-only-secret';

/** An empty variable counts as unset. */
function envOver(defaults: Record<string, string>) {
  return {
    ...defaults,
    ...Object.fromEntries(Object.entries(process.env).filter(([, set]) => set)),
  };
}

/** Throws if the port is taken. */
export async function listeningAddress(lan: boolean) {
  const env = envOver({ HOST: lan ? everywhere : loopback });
  const { HOST, PORT } = readSettings(settings.pick({ HOST: true, PORT: true }), env);
  return { HOST, PORT: await freePort(PORT, HOST) };
}

/** The server's address for programs on this machine. */
export function ownUrl({ HOST, PORT }: Pick<Config, 'HOST' | 'PORT'>): string {
  const host = HOST === everywhere ? loopback : HOST;
  return `http://${host.includes(':') ? `[${host}]` : host}:${PORT}`;
}

/** The server's address for phones on the same network. */
export function lanUrl({ HOST, PORT }: Config): string {
  if (HOST !== everywhere) return ownUrl({ HOST, PORT });
  const link = Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === 'IPv4' && !each.internal);
  if (!link)
    throw new SettingsError('This machine is on no network. Join one, or leave out --lan.');
  return `http://${link.address}:${PORT}`;
}

/** What the environment sets wins, but for the port and the database, which were chosen from it. */
export function devConfig(
  chosen: Pick<Config, 'HOST' | 'PORT' | 'DATABASE_URL'>,
  databaseName: string,
  standIns: Record<string, string>,
): Config {
  const env = envOver({
    DATABASE_URL: chosen.DATABASE_URL,
    PUBLIC_URL: `http://localhost:${chosen.PORT}`,
    SESSION_SECRET: devSecret,
    TELEMETRY_SECRET: `whsec_${btoa(devSecret)}`,
    IOT_COMMAND_URL: ownUrl(chosen) + commandPath,
    RIDER_WEBHOOK_URL: ownUrl(chosen) + riderPlatformPath,
    RIDER_WEBHOOK_SECRET: `whsec_${btoa(`riders-${devSecret}`)}`,
    DATA_DIR: join('.data', databaseName),
    QR_PATTERNS: 'https://go.fleet.example/v/{code}',
    LOG_LEVEL: 'warn',
    ...standIns,
  });
  return { ...readSettings(settings, env), ...chosen, tokenIssuer: 'fleet-dev' };
}
