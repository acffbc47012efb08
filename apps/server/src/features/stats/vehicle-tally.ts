import { countAlike, countVehicle, emptyStats, sumStats, type Stats } from '@fleet/domain/stats';
import { offlineTest, type Vehicle } from '@fleet/domain/vehicle';
import type { VehicleChange } from '../fleet/fleet-watch';

export interface Place {
  unitId: string | null;
  zoneId: string | null;
}

export type PlaceStats = Place & { stats: Stats };

/** Going offline is no change to a vehicle, so each place keeps its vehicles. */
type Tally = PlaceStats & { vehicles: Map<string, Vehicle> };

export const placeKey = ({ unitId, zoneId }: Place) => `${unitId ?? ''}/${zoneId ?? ''}`;

/** Counts vehicles as they change. A pass over a large fleet would hold up telemetry. */
export class VehicleTally {
  // Two levels, because joining a key for each change costs more than counting it.
  private readonly byZoneAndUnit = new Map<string | null, Map<string | null, Tally>>();

  hear(changes: VehicleChange[]): void {
    for (const { id, before, after } of changes) {
      const isRoutine = before && after && countAlike(before, after);
      if (before && !isRoutine) {
        const { stats, vehicles } = this.at(before);
        countVehicle(stats, before, -1);
        vehicles.delete(id);
      }
      if (after) {
        const { stats, vehicles } = this.at(after);
        if (!isRoutine) countVehicle(stats, after, 1);
        if (after.zoneId) vehicles.set(id, after);
      }
    }
  }

  /** A copy, which later changes leave alone. */
  read(now: Date): PlaceStats[] {
    const isOffline = offlineTest(now.getTime());
    const tallies = [...this.byZoneAndUnit.values()].flatMap((byUnit) => [...byUnit.values()]);
    return tallies.map(({ vehicles, ...place }) => {
      const stats = sumStats([place.stats]);
      for (const vehicle of vehicles.values()) if (isOffline(vehicle)) stats.offline += 1;
      return { ...place, stats };
    });
  }

  private at({ unitId, zoneId }: Place): Tally {
    const byUnit = this.byZoneAndUnit.get(zoneId);
    const known = byUnit?.get(unitId);
    if (known) return known;
    const tally: Tally = { unitId, zoneId, stats: emptyStats(), vehicles: new Map() };
    this.byZoneAndUnit.set(zoneId, new Map(byUnit).set(unitId, tally));
    return tally;
  }
}
