import { countAlike, countVehicle, emptyStats, sumStats, type Stats } from '@fleet/domain/stats';
import { offlineAfterMs } from '@fleet/domain/vehicle';
import type { VehicleChange } from '../fleet/fleet-watch';

export interface Place {
  unitId: string | null;
  zoneId: string | null;
}

export type PlaceStats = Place & { stats: Stats };

/** Going offline is no change to a vehicle, so each place keeps when its vehicles last reported. */
type Tally = PlaceStats & { heardAt: Map<string, number> };

export const placeKey = ({ unitId, zoneId }: Place) => `${unitId ?? ''}/${zoneId ?? ''}`;

/** Counts vehicles as they change. A pass over a large fleet would hold up telemetry. */
export class VehicleTally {
  // Two levels, because joining a key for each change costs more than counting it.
  private readonly byZoneAndUnit = new Map<string | null, Map<string | null, Tally>>();

  hear(changes: VehicleChange[]): void {
    for (const { id, before, after } of changes) {
      const isRoutine = before && after && countAlike(before, after);
      if (before && !isRoutine) {
        const { stats, heardAt } = this.at(before);
        countVehicle(stats, before, -1);
        heardAt.delete(id);
      }
      if (after) {
        const { stats, heardAt } = this.at(after);
        const { zoneId, lastTelemetryAt } = after;
        if (!isRoutine) countVehicle(stats, after, 1);
        if (zoneId) heardAt.set(id, lastTelemetryAt ? Date.parse(lastTelemetryAt) : 0);
      }
    }
  }

  /** A copy, which later changes leave alone. */
  read(now: Date): PlaceStats[] {
    const silentSince = now.getTime() - offlineAfterMs;
    const tallies = [...this.byZoneAndUnit.values()].flatMap((byUnit) => [...byUnit.values()]);
    return tallies.map(({ heardAt, ...place }) => {
      const stats = sumStats([place.stats]);
      for (const at of heardAt.values()) if (at < silentSince) stats.offline += 1;
      return { ...place, stats };
    });
  }

  private at({ unitId, zoneId }: Place): Tally {
    const byUnit = this.byZoneAndUnit.get(zoneId);
    const known = byUnit?.get(unitId);
    if (known) return known;
    const tally: Tally = { unitId, zoneId, stats: emptyStats(), heardAt: new Map() };
    this.byZoneAndUnit.set(zoneId, new Map(byUnit).set(unitId, tally));
    return tally;
  }
}
