import { refuse } from '@fleet/domain/refusal';
import { sumStats, type StatsFilter } from '@fleet/domain/stats';
import { branchIds } from '@fleet/domain/unit-tree';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { seesUnit } from '../../core/scope';

export async function statsByUnit(actor: Actor, { census }: App, { unitId, zoneId }: StatsFilter) {
  const { units, zones, places } = await census.read();
  const unit = units.find(({ id }) => id === unitId);
  const zone = zones.find(({ id }) => id === zoneId);
  if (unitId && !(unit && seesUnit(actor, unit.id))) return refuse('notFound');
  if (zoneId && !(zone && seesUnit(actor, zone.unitId))) return refuse('notFound');

  const branch: Set<string | null> | undefined = unit && branchIds(units, unit.id);
  const wanted = places.filter(
    (place) =>
      seesUnit(actor, place.unitId) &&
      (!branch || branch.has(place.unitId)) &&
      (!zone || zone.id === place.zoneId),
  );
  return sumStats(wanted.map(({ stats }) => stats));
}
