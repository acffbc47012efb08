import { statusAfterReport, type Severity } from '@fleet/domain/report';
import type { Vehicle } from '@fleet/domain/vehicle';
import type { Actor } from '../../core/actor';
import type { Database } from '../../db/connect';
import { vehicleAfter, writeStatuses, type StatusWrite } from './write-status';

/**
 * What filing or reopening a report does to its locked vehicle. It competes with no change by hand:
 * a broken brake takes the vehicle off the street however late the news arrives.
 */
export async function holdForReport(
  actor: Actor,
  tx: Database,
  vehicle: Vehicle,
  { severity, at }: { severity: Severity; at: Date | string },
): Promise<Vehicle> {
  const status = statusAfterReport(vehicle.status, severity);
  if (status === vehicle.status) return vehicle;

  const author = { staffId: actor.id, sessionId: actor.sessionId };
  const write: StatusWrite = {
    vehicle,
    history: [{ from: vehicle.status, to: status, cause: 'report', at, ...author }],
    state: { status, holderId: null, batteryStatusByHand: false },
  };
  await writeStatuses(tx, [write]);
  return vehicleAfter(write);
}
