import { emptyStats, type Stats } from '@fleet/domain/stats';
import { sql } from 'kysely';
import type { App } from '../../app';
import type { Database } from '../../db/connect';
import { isDoneToday } from '../tasks/queries';
import { placeKey, VehicleTally, type Place, type PlaceStats } from './vehicle-tally';

type Sources = Pick<App, 'db' | 'clock' | 'fleet' | 'changes'>;

/** With no scope applied. */
interface Count {
  units: { id: string; parentUnitId: string | null }[];
  zones: { id: string; unitId: string }[];
  places: PlaceStats[];
}

/** A count serves for 50 times as long as it took: a small fleet's is always fresh. */
const lifetimeFactor = 50;
const longestLifetimeMs = 2500;

/** The figures of every place, gathered once for all subscribers and only while there are any. */
export class Census {
  private readonly vehicles = new VehicleTally();
  private latest?: { count: Promise<Count>; goodUntil: number };

  constructor(private readonly app: Sources) {
    app.fleet.listeners.add(this.vehicles);
    app.changes.on('change', ({ topic }) => {
      if (topic === 'zones' || topic === 'units') this.latest = undefined;
    });
  }

  read(): Promise<Count> {
    const startedAt = this.nowMs();
    if (this.latest && startedAt < this.latest.goodUntil) return this.latest.count;

    const latest = {
      goodUntil: Infinity,
      count: takeCount(this.app, this.vehicles).finally(() => {
        const lifetime = (this.nowMs() - startedAt) * lifetimeFactor;
        latest.goodUntil = this.nowMs() + Math.min(lifetime, longestLifetimeMs);
      }),
    };
    this.latest = latest;
    return latest.count;
  }

  private nowMs(): number {
    return this.app.clock.now().getTime();
  }
}

async function takeCount({ db, clock }: Sources, vehicles: VehicleTally): Promise<Count> {
  const now = clock.now();
  const [units, zones, openReports, doneTasks] = await Promise.all([
    db.selectFrom('units').select(['id', 'parentUnitId']).execute(),
    db.selectFrom('zones').select(['id', 'unitId']).execute(),
    countOpenReports(db),
    countTasksDoneToday(db, now),
  ]);

  const places = new Map(vehicles.read(now).map((place) => [placeKey(place), place]));
  function statsAt({ unitId, zoneId }: Place): Stats {
    const key = placeKey({ unitId, zoneId });
    const place = places.get(key) ?? { unitId, zoneId, stats: emptyStats() };
    places.set(key, place);
    return place.stats;
  }

  for (const row of openReports) {
    statsAt(row).openReports += row.total;
    statsAt(row).openReportsBySeverity[row.severity] += row.total;
  }
  for (const row of doneTasks) {
    statsAt(row).tasksDoneToday += row.total;
    statsAt(row).tasksDoneTodayByType[row.type] += row.total;
  }
  return { units, zones, places: [...places.values()] };
}

const total = sql<number>`count(*)::integer`.as('total');

function countOpenReports(db: Database) {
  const groups = ['vehicleStates.unitId', 'vehicleStates.zoneId', 'reports.severity'] as const;
  return db
    .selectFrom('reports')
    .innerJoin('vehicles', 'vehicles.id', 'reports.vehicleId')
    .innerJoin('vehicleStates', 'vehicleStates.vehicleId', 'reports.vehicleId')
    .select([...groups, total])
    .where('reports.resolvedAt', 'is', null)
    .where('vehicles.retiredAt', 'is', null)
    .groupBy(groups)
    .execute();
}

function countTasksDoneToday(db: Database, now: Date) {
  const groups = ['unitId', 'zoneId', 'type'] as const;
  return db
    .selectFrom('tasks')
    .select([...groups, total])
    .where(isDoneToday(now))
    .groupBy(groups)
    .execute();
}
