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

/** From this size a group is written as two halves, so that Node and PostgreSQL work at once. */
const halvedFromMessages = 1000;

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
    const commits = (group.length < halvedFromMessages ? [group] : halves(group)).map(commit);
    try {
      const rejected = new Set((await Promise.all(commits)).flat());
      return group.map((message) => (rejected.has(message) ? rejectionOf(message) : undefined));
    } catch (err) {
      log.error({ err }, 'Could not store telemetry');
      // The next group must not overtake a half that is still running.
      await Promise.allSettled(commits);
      partitions.forget();
      throw err;
    }
  };
}

/** A device's messages stay together, and in order. */
function halves(group: TelemetryMessage[]): TelemetryMessage[][] {
  const [left, right]: [TelemetryMessage[], TelemetryMessage[]] = [[], []];
  const halfOf = new Map<string, TelemetryMessage[]>();
  for (const message of group) {
    const half = halfOf.get(message.deviceId) ?? (left.length > right.length ? right : left);
    halfOf.set(message.deviceId, half);
    half.push(message);
  }
  return [left, right].filter((half) => half.length > 0);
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
