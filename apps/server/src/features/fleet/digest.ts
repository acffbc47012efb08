import { isOffline, type Vehicle } from '@fleet/domain/vehicle';

/** About 15 m. A parked vehicle's GPS wanders by less. */
const jitterDegrees = 0.00015;
/** Two digests, so that a fresher report time arrives before a phone would grey the pin. */
const offlineLeadMs = 120_000;

function differsNotably(told: Vehicle, now: Vehicle): boolean {
  return (
    told.batteryPct !== now.batteryPct ||
    told.locked !== now.locked ||
    told.zoneId !== now.zoneId ||
    Math.abs((told.lat ?? 0) - (now.lat ?? 0)) > jitterDegrees ||
    Math.abs((told.lon ?? 0) - (now.lon ?? 0)) > jitterDegrees
  );
}

/** Picks the changes that are worth sending to someone who is not looking at the vehicle. */
export class Digest {
  /** For each vehicle that has changed since, the oldest copy that a client may hold. */
  private readonly untold = new Map<string, { told: Vehicle; isNotable: boolean }>();

  note(before: Vehicle, after: Vehicle): void {
    const entry = this.untold.get(after.id);
    if (entry) entry.isNotable ||= differsNotably(entry.told, after);
    else this.untold.set(after.id, { told: before, isNotable: differsNotably(before, after) });
  }

  take(fleet: ReadonlyMap<string, Vehicle>, now: Date): Vehicle[] {
    const due: Vehicle[] = [];
    for (const [id, { told, isNotable }] of this.untold) {
      if (!isNotable && !isOffline(told, now.getTime() + offlineLeadMs)) continue;
      this.untold.delete(id);
      const vehicle = fleet.get(id);
      if (vehicle) due.push(vehicle);
    }
    return due;
  }
}
