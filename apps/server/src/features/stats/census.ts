import { countVehicle, emptyStats, type Stats } from '@fleet/domain/stats';
import { sql } from 'kysely';
import type { App } from '../../app';
import type { Database } from '../../db/connect';
import { isDoneToday } from '../tasks/queries';

type Sources = Pick<App, 'db' | 'clock' | 'fleet' | 'changes'>;

interface Place {
  unitId: string | null;
  zoneId: string | null;
}

/** With no scope applied. */
interface Count {
  units: { id: string; parentUnitId: string | null }[];
  zones: { id: string; unitId: string }[];
  places: (Place & { stats: Stats })[];
}

/** A count serves for 50 times as long as it took: a small fleet's is always fresh. */
const lifetimeFactor = 50;
const longestLifetimeMs = 2500;

/** Counts the whole fleet by place, once for all subscribers, and only while there are any. */
export class Census {
  private latest?: { count: Promise<Count>; goodUntil: number };

  constructor(private readonly app: Sources) {
    app.changes.on('change', ({ topic }) => {
      if (topic === 'zones' || topic === 'units') this.latest = undefined;
    });
  }

  read(): Promise<Count> {
    const startedAt = this.nowMs();
    if (this.latest && startedAt < this.latest.goodUntil) return this.latest.count;

    const latest = {
      goodUntil: Infinity,
      count: takeCount(this.app).finally(() => {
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

async function takeCount({ db, clock, fleet }: Sources): Promise<Count> {
  const now = clock.now();
  const [units, zones, openReports, doneTasks] = await Promise.all([
    db.selectFrom('units').select(['id', 'parentUnitId']).execute(),
    db.selectFrom('zones').select(['id', 'unitId']).execute(),
    countOpenReports(db),
    countTasksDoneToday(db, now),
  ]);

  // Two levels, because a joined key for each vehicle costs more than counting it.
  const byZone = new Map<string | null, Map<string | null, Stats>>();
  const places: Count['places'] = [];
  function statsAt({ unitId, zoneId }: Place): Stats {
    const known = byZone.get(zoneId)?.get(unitId);
    if (known) return known;
    const stats = emptyStats();
    byZone.set(zoneId, new Map(byZone.get(zoneId)).set(unitId, stats));
    places.push({ unitId, zoneId, stats });
    return stats;
  }

  for (const vehicle of fleet.vehicles()) countVehicle(statsAt(vehicle), vehicle, now.getTime());
  for (const row of openReports) {
    statsAt(row).openReports += row.total;
    statsAt(row).openReportsBySeverity[row.severity] += row.total;
  }
  for (const row of doneTasks) {
    statsAt(row).tasksDoneToday += row.total;
    statsAt(row).tasksDoneTodayByType[row.type] += row.total;
  }
  return { units, zones, places };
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
