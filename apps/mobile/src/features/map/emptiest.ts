import { batteryRank } from '@fleet/domain/battery';
import type { Vehicle } from '@fleet/domain/vehicle';

/** So many of the vehicles, lowest battery first. It passes over the thousands without sorting them. */
export function emptiest<V extends Pick<Vehicle, 'batteryPct'>>(vehicles: V[], count: number): V[] {
  const kept: V[] = [];
  for (const vehicle of vehicles) {
    const rank = batteryRank(vehicle);
    const last = kept[count - 1];
    if (last && rank >= batteryRank(last)) continue;
    kept.splice(kept.filter((each) => batteryRank(each) <= rank).length, 0, vehicle);
    if (last) kept.pop();
  }
  return kept;
}
