import type { Logger } from 'pino';
import type { Config } from './config';
import type { Allowances } from './core/allowances';
import type { ChangeListener } from './core/change-listener';
import type { Database } from './db/connect';
import type { CommandCourier } from './features/commands/courier';
import type { LiveFleet } from './features/fleet/live-fleet';
import type { Census } from './features/stats/census';
import type { ZoneReader } from './features/zones/zone-reader';
import type { Ports } from './ports';

/** One running server, as its services see it. */
export interface App extends Ports {
  config: Config;
  db: Database;
  log: Logger;
  allowances: Allowances;
  changes: ChangeListener;
  fleet: LiveFleet;
  census: Census;
  courier: CommandCourier;
  zoneReader: ZoneReader;
}
