import { ensurePartitions } from '@fleet/server/features/telemetry/partitions';
import { insertPoints } from '@fleet/server/features/telemetry/points';

/** Stores points at a steady pace. `fieldsAt` is given each one's share of the way, from 0 to 1. */
export async function seedHistory(server, vehicle, { startMs, everyMs, count }, fieldsAt) {
  const points = Array.from({ length: count }, (_, at) => ({
    vehicleId: vehicle.id,
    ts: startMs + at * everyMs,
    batteryPct: 60,
    speedKmh: 0,
    locked: true,
    ...fieldsAt(at / (count - 1)),
  }));
  await ensurePartitions(server.app.db, startMs, points.at(-1).ts);
  await insertPoints(points).execute(server.app.db);
}
