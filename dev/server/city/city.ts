import type { Position } from '@fleet/domain/geo';
import type { Random } from '@fleet/domain/random';
import type { Registration } from '@fleet/domain/registration';
import type { ZoneGeometry } from '@fleet/domain/zone';
import { zoneLocator } from '@fleet/domain/zone-locator';
import type { App } from '@fleet/server/app';
import type { Town } from '../town/generate';

/** A device as it is when it first reports. */
export interface NewDevice extends Position {
  deviceId: string;
  batteryPct: number | null;
}

/** What the dev entry point loads, and the simulator brings to life. */
export interface City {
  /** It also names the topmost unit. */
  name: string;
  /** Sets its database apart from those of other cities. */
  databaseSuffix?: string;
  timeZone: string;
  /** Where the person's stand-in position starts. */
  centre: Position;
  /** The units below the topmost, parents first. */
  units: { name: string; parent: string }[];
  zones: { name: string; unit: string; geometry: ZoneGeometry }[];
  vehicles: Registration[];
  devices: NewDevice[];
  /** How much of the past the simulator plays before it goes live. */
  historyMs: number;
  /** The way that a rider takes from here, ending where they park. Empty if there is none. */
  ridePath(from: Position, random: Random): Position[];
  /** The plan from which its base map is drawn. Without one, the app shows the real world's. */
  town?: Town;
  /** Loads whatever needs the running server, once the vehicles have reported. */
  furnish?(app: App, isFirstRun: boolean): Promise<void>;
}

export function zoneFinder({ zones }: Pick<City, 'zones'>) {
  return zoneLocator(zones.map((zone, index) => ({ ...zone, id: String(index) })));
}
