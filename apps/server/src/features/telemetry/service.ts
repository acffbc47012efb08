import { applyReading, type Locate } from '@fleet/domain/telemetry-fold';
import type { Reading, Rejection, TelemetryMessage } from '@fleet/domain/telemetry-message';
import { sql } from 'kysely';
import type { App } from '../../app';
import type { Database } from '../../db/connect';
import { takeAcknowledgements } from '../commands/acknowledgements';
import { noteUnregistered } from '../devices/service';
import { KnownPartitions } from './partitions';
import { insertPoints, type NewPoint } from './points';
import {
  insertStatusChanges,
  lockTracked,
  toReportedState,
  updateTracked,
  type StatusStep,
  type Tracked,
} from './tracked-vehicles';
import { ZoneIndex } from './zone-index';

/** Makes the function that commits one group of messages. It says which of them were rejected. */
export function telemetryWriter({ db, clock, fleet, log, zoneReader }: App) {
  const zones = new ZoneIndex(zoneReader);
  const partitions = new KnownPartitions(db);

  return async (group: TelemetryMessage[]): Promise<(Rejection | undefined)[]> => {
    try {
      await partitions.cover(group.filter((message) => 'ts' in message));
      const { changed, rejected } = await db
        .transaction()
        .execute(async (tx) => write(tx, group, await zones.hold(tx), clock.now()));
      fleet.takeTelemetry(changed.map(toReportedState));
      return group.map((message) => (rejected.has(message) ? rejectionOf(message) : undefined));
    } catch (err) {
      log.error({ err }, 'Could not store telemetry');
      partitions.forget();
      throw err;
    }
  };
}

function rejectionOf(message: TelemetryMessage): Rejection {
  return 'commandId' in message
    ? { reason: 'commandId: no such command was sent to this device' }
    : { reason: 'deviceId: not registered to a vehicle' };
}

async function write(tx: Database, messages: TelemetryMessage[], locate: Locate, now: Date) {
  const readings = messages.filter((message) => 'ts' in message);
  const acknowledgements = messages.filter((message) => 'commandId' in message);

  const byDevice = await lockTracked(
    tx,
    messages.map(({ deviceId }) => deviceId),
  );
  const { points, changed, steps, unregistered } = fold(readings, byDevice, locate);
  // One statement, because each round trip waits for a turn of a busy event loop.
  await sql`
    with points as (${insertPoints(points)}), states as (${updateTracked(changed)})
    ${insertStatusChanges(steps)}
  `.execute(tx);
  // After the vehicles are written, as an acknowledgement may change one again.
  const unasked = await takeAcknowledgements(tx, acknowledgements, now);
  if (unregistered.length) await noteUnregistered(tx, unregistered, now);

  return { changed, rejected: new Set<TelemetryMessage>([...unregistered, ...unasked]) };
}

/** Every reading counts, in order of arrival: 4% and then 50% is not the same as 50%. */
function fold(readings: Reading[], byDevice: Map<string, Tracked>, locate: Locate) {
  const points: NewPoint[] = [];
  const changed = new Set<Tracked>();
  const steps: StatusStep[] = [];
  const unregistered: Reading[] = [];

  for (const reading of readings) {
    const vehicle = byDevice.get(reading.deviceId);
    if (!vehicle) {
      unregistered.push(reading);
      continue;
    }
    const { ts, lat, lon, speedKmh, batteryPct, locked } = reading;
    points.push({ vehicleId: vehicle.id, ts, lat, lon, speedKmh, batteryPct, locked });

    const before = vehicle.state;
    const after = applyReading(before, reading, locate);
    if (after === before) continue;
    vehicle.state = after;
    changed.add(vehicle);
    if (after.status !== before.status) steps.push({ vehicleId: vehicle.id, before, after });
  }
  return { points, changed: [...changed], steps, unregistered };
}
