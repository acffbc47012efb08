import type { Position } from '@fleet/domain/geo';
import type { Destination, RouteStop, TravelMode } from '@fleet/domain/route';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../../ports';
import type { Client } from '../client';
import type { QueuedAction } from '../queue/queue-store';
import {
  destinationsOf,
  jobKey,
  jobsLeft,
  oneRouteOf,
  withKnownAddresses,
  type ActiveRoute,
  type Job,
  type Outcome,
  type RouteSource,
} from './active-route';
import { planStops } from './plan-stops';

interface Saved {
  mode: TravelMode;
  route?: ActiveRoute;
  /** The route that waits while the person goes to a single vehicle. */
  interrupted?: ActiveRoute;
}

interface RouteState extends Saved {
  isPlanning: boolean;
}

type Parts = Pick<Client, 'api' | 'cache' | 'connection' | 'fleet' | 'queue' | 'session'>;

const cacheKey = 'route';

/** The active route. It is kept on the device, and changes order only when the person asks. */
export class RouteStore {
  readonly state: StoreApi<RouteState>;
  private latestRequest = 0;

  constructor(private readonly parts: Parts) {
    const saved = parts.cache.read(cacheKey) as Saved | undefined;
    this.state = createStore<RouteState>(() => ({ mode: 'van', ...saved, isPlanning: false }));
  }

  open(): Unsubscribe {
    const { cache, fleet, queue } = this.parts;
    const stops = [
      this.state.subscribe(({ isPlanning, ...saved }) => void cache.write(cacheKey, saved)),
      queue.state.subscribe(() => this.noticeOwnWork()),
      fleet.subscribe(() => this.noticeOwnWork()),
    ];
    return () => stops.forEach((stop) => stop());
  }

  /** Plans the next stops of the source's open jobs, from where the person is now. */
  async plan(source: RouteSource, openJobs: Job[], origin: Position): Promise<void> {
    const destinations = withKnownAddresses(
      oneRouteOf(destinationsOf(source, openJobs, this.parts.fleet.get), origin),
      this.routes().flatMap((route) => route.stops),
    );
    // Noted before the wait, so that work done during it is not taken back.
    const reopened = openJobs.map(jobKey).filter((key) => this.outcomesFrom(source)[key]);
    const stops = await this.request(origin, destinations, false);
    if (!stops) return;

    const jobs = openJobs.filter((job) => stops.some((stop) => stop.vehicleId === job.vehicleId));
    const outcomes = Object.fromEntries(
      Object.entries(this.outcomesFrom(source)).filter(([key]) => !reopened.includes(key)),
    );
    const unfinished = this.routes().find(
      (each) => each.source.kind !== 'vehicle' && jobsLeft(each).length > 0,
    );
    this.state.setState({
      route: { source, origin, stops, jobs, outcomes },
      interrupted: source.kind === 'vehicle' ? unfinished : undefined,
    });
    this.noticeOwnWork();
  }

  /** Puts the stops ahead in this order at once. Their new legs and totals follow. */
  async reorder(vehicleIds: string[], position: Position | null): Promise<void> {
    const { route } = this.state.getState();
    if (!route) return;
    const origin = position ?? route.origin;
    const ordered = vehicleIds.flatMap((id) => route.stops.filter((stop) => stop.vehicleId === id));
    this.change(() => ({ stops: ordered.map((stop, order) => ({ ...stop, order })) }));
    const stops = await this.request(origin, ordered, true);
    if (stops) this.change(() => ({ origin, stops }));
  }

  setMode(mode: TravelMode): void {
    this.state.setState({ mode });
  }

  /** For a job that ends with no action. Those that end with one are noticed in the queue. */
  pass(job: Job, outcome: Outcome): void {
    this.change(({ outcomes }) => ({ outcomes: { ...outcomes, [jobKey(job)]: outcome } }));
  }

  end(): void {
    this.latestRequest++;
    this.state.setState(({ interrupted }) => ({
      route: interrupted,
      interrupted: undefined,
      isPlanning: false,
    }));
  }

  /** Undefined if a later request has overtaken this one. */
  private async request(
    origin: Position,
    destinations: Destination[],
    keepOrder: boolean,
  ): Promise<RouteStop[] | undefined> {
    const request = ++this.latestRequest;
    const { mode } = this.state.getState();
    this.state.setState({ isPlanning: true });
    const stops = await planStops(this.parts, origin, destinations, { mode, keepOrder });
    if (request !== this.latestRequest) return undefined;
    this.state.setState({ isPlanning: false });
    return stops;
  }

  private routes(): ActiveRoute[] {
    const { route, interrupted } = this.state.getState();
    return [route, interrupted].filter((each) => each !== undefined);
  }

  private outcomesFrom({ kind, id }: RouteSource): ActiveRoute['outcomes'] {
    return (
      this.routes().find(({ source }) => source.kind === kind && source.id === id)?.outcomes ?? {}
    );
  }

  private change(changesTo: (route: ActiveRoute) => Partial<ActiveRoute>): void {
    this.state.setState(({ route }) => ({ route: route && { ...route, ...changesTo(route) } }));
  }

  /** Work counts for the route on whichever screen the person did it. */
  private noticeOwnWork(): void {
    for (const slot of ['route', 'interrupted'] as const) {
      const route = this.state.getState()[slot];
      if (!route) continue;
      const ended = jobsLeft(route)
        .map((job) => [jobKey(job), this.ownOutcomeOf(job)] as const)
        .filter(([, outcome]) => outcome);
      if (ended.length === 0) continue;
      const outcomes = { ...route.outcomes, ...Object.fromEntries(ended) };
      this.state.setState({ [slot]: { ...route, outcomes } });
    }
  }

  private ownOutcomeOf({ vehicleId, task }: Job): Outcome | undefined {
    const { fleet, queue, session } = this.parts;
    if (!task) return undefined;
    if (task.type === 'collect' && fleet.get(vehicleId)?.holderId === session.me.id) return 'done';
    return queue.state
      .getState()
      .unsent.map((action) => outcomeIn(action, task.id))
      .find(Boolean);
  }
}

function outcomeIn({ kind, body }: QueuedAction, taskId: string): Outcome | undefined {
  if (kind === 'batchItems.update' && body.taskId === taskId) return body.state;
  if (kind === 'tasks.update' && body.id === taskId && body.status === 'done') return 'done';
  return undefined;
}
