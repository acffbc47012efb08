import type { VehicleStatus } from '@fleet/domain/vehicle';
import type { Generated } from 'kysely';
import type { Instant } from './columns';

export interface FieldWorkTables {
  batterySwaps: {
    taskId: string;
    vehicleId: string;
    staffId: string;
    sessionId: string;
    doneAt: Instant;
    /** The time of the report that showed the rise. */
    verifiedAt: Instant | null;
    fromPct: number | null;
    toPct: number | null;
    isFinal: Generated<boolean>;
    /** The vehicle's latest report when the swap was last judged. */
    judgedThrough: Instant | null;
  };
  failedSearches: {
    id: Generated<string>;
    vehicleId: string;
    /** The vehicle's unit at the time. */
    unitId: string | null;
    staffId: string;
    at: Instant;
    lat: number | null;
    lon: number | null;
    address: string | null;
    /** Where the vehicle was said to be. */
    shownLat: number | null;
    shownLon: number | null;
    /** When the vehicle turned up. */
    closedAt: Instant | null;
  };
  missingVehicles: { vehicleId: string };
  riderPlatform: { one: Generated<boolean>; wantedAt: Instant };
  /** Only the database adds them. */
  statusEvents: {
    vehicleId: string;
    sequence: number;
    id: string;
    status: VehicleStatus;
    retired: boolean;
    missing: boolean;
    at: Instant;
    /** No server sends it before this: it is on its way, or resting after a failure. */
    dueAt: Instant;
    tries: number;
    deliveredAt: Instant | null;
  };
}
