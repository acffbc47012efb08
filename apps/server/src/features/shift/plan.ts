/** Works out a plan. Nothing is stored or changed until it is published. */
import { at } from '@fleet/domain/at';
import { hasPosition, type Position } from '@fleet/domain/geo';
import { grouped } from '@fleet/domain/grouped';
import { isRefusal, type Refusal } from '@fleet/domain/refusal';
import {
  maxShiftStops,
  maxWeighedTasks,
  totalCapacity,
  type ShiftPlan,
  type ShiftRequest,
  type ShiftStop,
} from '@fleet/domain/shift';
import { sessionHours } from '@fleet/domain/staff';
import type { StatsFilter } from '@fleet/domain/stats';
import type { TaskType } from '@fleet/domain/task';
import { addHours } from 'date-fns/addHours';
import { sql } from 'kysely';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { anyOf } from '../../db/any-of';
import { hindrance } from '../vehicles/hindrance';
import { codeOf } from '../vehicles/queries';
import { musterCrews } from './crews';
import { openWork } from './queries';

/** Danger to riders, then the risk of losing a vehicle, then lost rides. */
const typesByUrgency: TaskType[] = ['repair', 'collect', 'inspect', 'charge', 'redeploy'];

/** How much there is to plan, and how much a plan would leave alone. */
export function countWork(actor: Actor, { db }: App, place: StatsFilter) {
  return openWork(actor, db, place)
    .select([
      'tasks.type',
      'tasks.assigneeId',
      sql<boolean>`tasks.status <> 'open'`.as('begun'),
      sql<number>`count(*)::integer`.as('count'),
    ])
    .groupBy(['tasks.type', 'tasks.assigneeId', 'begun'])
    .execute();
}

export async function planShift(
  actor: Actor,
  app: App,
  request: ShiftRequest,
): Promise<ShiftPlan | Refusal> {
  const mustered = await musterCrews(actor, app, request.crews);
  if (isRefusal(mustered)) return mustered;
  const tasks = await readByUrgency(actor, app, request);
  const { reachable, hindered } = visitsFor(tasks);

  const room = Math.min(totalCapacity(mustered), maxShiftStops);
  const stops = reachable.slice(0, room);
  const crews = mustered.map(({ position, ...crew }) => ({
    ...crew,
    start: hasPosition(position) ? position : middleOf(stops),
  }));
  const tours = stops.length ? await app.shiftSplitter.split({ stops, crews }) : [];
  if (isRefusal(tours)) return tours;

  return {
    routes: tours.map((tour, crew) => ({
      ...at(crews, crew),
      stops: tour.map((stop) => at(stops, stop)),
    })),
    waiting: reachable.slice(room),
    hindered,
    unlistedCount: (tasks[0]?.total ?? 0) - tasks.length,
  };
}

function readByUrgency(actor: Actor, { db, clock }: App, request: ShiftRequest) {
  const crewIds = request.crews.map(({ staffId }) => staffId);
  const shiftEnd = addHours(clock.now(), sessionHours);
  const batchedTaskId = sql<string | null>`(
    select task_id from batch_items where vehicle_id = tasks.vehicle_id and batch_status = 'active'
  )`;
  return openWork(actor, db, request)
    .select(['tasks.id', 'tasks.type', 'tasks.assigneeId', 'tasks.batchId', 'tasks.vehicleId'])
    .select((eb) => [
      'vehicleStates.lat',
      'vehicleStates.lon',
      codeOf(eb.ref('tasks.vehicleId')).as('qrCode'),
      hindrance.as('hindrance'),
      batchedTaskId.as('batchedTaskId'),
      sql<number>`(count(*) over ())::integer`.as('total'),
    ])
    .where('tasks.status', '=', 'open')
    .where('tasks.type', 'in', request.types)
    .$if(!request.takeOver, (query) =>
      query.where((eb) =>
        eb('tasks.assigneeId', 'is', null).or('tasks.assigneeId', '=', anyOf(crewIds)),
      ),
    )
    .orderBy(sql`case when tasks.due_at < ${shiftEnd} then tasks.due_at end`)
    .orderBy(sql`array_position(${typesByUrgency}::text[], tasks.type)`)
    .orderBy(sql`case when tasks.type = 'charge' then vehicle_states.battery_pct end`)
    .orderBy('tasks.id')
    .limit(maxWeighedTasks)
    .execute();
}

/** One visit for each vehicle, as urgent as its most urgent task. */
function visitsFor(rows: Awaited<ReturnType<typeof readByUrgency>>) {
  const reachable: ShiftStop[] = [];
  const hindered: ShiftPlan['hindered'] = [];
  for (const [vehicleId, onVehicle] of grouped(rows, (row) => row.vehicleId)) {
    const [first] = onVehicle;
    const tasks = onVehicle.map(({ id, type, assigneeId, batchId }) => ({
      id,
      type,
      assigneeId,
      batchId,
    }));
    const visit = { vehicleId, qrCode: first.qrCode, tasks };
    const isFree =
      first.batchedTaskId === null || tasks.some(({ id }) => id === first.batchedTaskId);

    if (isFree && !first.hindrance && hasPosition(first)) {
      reachable.push({ ...visit, lat: first.lat, lon: first.lon });
    } else hindered.push({ ...visit, hindrance: first.hindrance ?? 'in_other_batch' });
  }
  return { reachable, hindered };
}

function middleOf(stops: Position[]): Position {
  const mean = (axis: keyof Position) =>
    stops.reduce((sum, stop) => sum + stop[axis] / stops.length, 0);
  return { lat: mean('lat'), lon: mean('lon') };
}
