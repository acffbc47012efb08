import { applyReading, type Locate } from '@fleet/domain/telemetry-fold';
import type { Reading, Rejection, TelemetryMessage } from '@fleet/domain/telemetry-message';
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

/** A large group is written in parts, side by side, so that Node and PostgreSQL work at once. */
const maxParts = 4;
const messagesPerPart = 500;

/** Makes the function that commits one group of messages. It says which of them were rejected. */
export function telemetryWriter({ db, clock, fleet, log }: App) {
  const zones = new ZoneIndex();
  const partitions = new KnownPartitions(db);

  async function commit(messages: TelemetryMessage[]) {
    await partitions.cover(messages.filter((message) => 'ts' in message));
    const { changed, rejected } = await db
      .transaction()
      .execute(async (tx) => write(tx, messages, await zones.hold(tx), clock.now()));
    fleet.takeTelemetry(changed.map(toReportedState));
    return rejected;
  }

  return async (group: TelemetryMessage[]): Promise<(Rejection | undefined)[]> => {
    const commits = partsOf(group).map(commit);
    try {
      const rejected = new Set((await Promise.all(commits)).flat());
      return group.map((message) => (rejected.has(message) ? rejectionOf(message) : undefined));
    } catch (err) {
      log.error({ err }, 'Could not store telemetry');
      // The next group must not overtake a part that is still running.
      await Promise.allSettled(commits);
      partitions.forget();
      throw err;
    }
  };
}

/** A device's messages stay together, and in order. */
function partsOf(group: TelemetryMessage[]): TelemetryMessage[][] {
  if (group.length <= messagesPerPart) return [group];
  const size = Math.max(messagesPerPart, group.length / maxParts);
  const partOf = new Map<string, TelemetryMessage[]>();
  let filling: TelemetryMessage[] = [];
  const parts = [filling];
  for (const message of group) {
    const part = partOf.get(message.deviceId) ?? filling;
    partOf.set(message.deviceId, part);
    part.push(message);
    if (filling.length >= size) parts.push((filling = []));
  }
  return parts.filter((part) => part.length > 0);
}

function rejectionOf(message: TelemetryMessage): Rejection {
  return 'commandId' in message
    ? { reason: 'commandId: no such command was sent to this device' }
    : { reason: 'deviceId: not registered to a vehicle' };
}

async function write(tx: Database, messages: TelemetryMessage[], locate: Locate, now: Date) {
  const readings = messages.filter((message) => 'ts' in message);
  const acknowledgements = messages.filter((message) => 'commandId' in message);

  const byDevice = await lockTracked(tx, new Set(messages.map(({ deviceId }) => deviceId)));
  const { points, changed, steps, unregistered } = fold(readings, byDevice, locate);
  if (points.length) await insertPoints(tx, points);
  if (changed.length) await updateTracked(tx, changed);
  if (steps.length) await insertStatusChanges(tx, steps);
  // After the vehicles are written, as an acknowledgement may change one again.
  const unasked = await takeAcknowledgements(tx, acknowledgements, now);
  if (unregistered.length) await noteUnregistered(tx, unregistered, now);

  return { changed, rejected: [...unregistered, ...unasked] };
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
