import type { Instant } from './columns';

export interface TelemetryTables {
  telemetryPoints: {
    vehicleId: string;
    ts: Instant;
    /** In millionths of a degree. Null when the device had no fix. */
    latE6: number | null;
    lonE6: number | null;
    speedKmh: number | null;
    batteryPct: number | null;
    locked: boolean | null;
  };
  unregisteredDevices: {
    deviceId: string;
    firstSeenAt: Instant;
    lastSeenAt: Instant;
    lat: number | null;
    lon: number | null;
    batteryPct: number | null;
  };
}
