import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { updateSuffices } from '@fleet/domain/fleet-feed';
import { inPartsOf } from '@fleet/domain/grouped';
import type { Vehicle } from '@fleet/domain/vehicle';
import type { App } from '../../app';
import { telemetryChannel } from '../../core/change-listener';
import { inNoticeSizes, notify } from '../../core/changes';
import { Gatherer } from '../../core/gatherer';
import { anyOf } from '../../db/any-of';
import {
  selectVehicles,
  toVehicle,
  withReportedState,
  type ReportedState,
} from '../vehicles/queries';
import { Audience } from './audience';
import { Digest } from './digest';
import type { FleetWatch, VehicleChange } from './fleet-watch';
import { storedVersions } from './stored-versions';

const digestEveryMs = 60_000;
const digestPartSize = 500;
/** Mends what a lost notice left behind, such as that of a server killed after its commit. */
const reconcileEveryMs = 30_000;

/** This server's copy of every vehicle in service. The database stays the truth. */
export class LiveFleet {
  /** The open subscriptions, by session and watch id. */
  readonly watches = new Map<string, FleetWatch>();
  readonly audience = new Audience<FleetWatch>();
  /** They hear every change, with no scope applied. Add one before `open` to hear the first load. */
  readonly listeners = new Set<{ hear(changes: VehicleChange[]): void }>();

  private readonly byId = new Map<string, Vehicle>();
  private readonly digest = new Digest();
  private readonly serverId = randomUUID();
  private timers: ReturnType<typeof setInterval>[] = [];
  private isClosed = false;

  private readonly warn = (err: unknown) => this.app.log.warn({ err }, 'The live fleet is behind');
  private readonly rereads = new Gatherer((ids) => this.reread(ids), this.warn);
  private readonly notices = new Gatherer((ids) => this.tellOtherServers(ids), this.warn);

  constructor(private readonly app: Pick<App, 'db' | 'log' | 'changes' | 'clock'>) {}

  async open(): Promise<void> {
    const reconcile = () => void this.reconcile().catch(this.warn);
    this.app.changes
      .on('change', ({ vehicleIds = [] }) => this.rereads.add(vehicleIds))
      .on('telemetry', (notice) => {
        if (!notice.startsWith(this.serverId)) this.rereads.add(notice.split(',').slice(1));
      })
      .on('reconnect', reconcile);
    await this.reconcile();
    this.timers = [
      setInterval(reconcile, reconcileEveryMs),
      setInterval(() => void this.sendDigest(), digestEveryMs),
    ];
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.timers.forEach(clearInterval);
    await Promise.all([this.rereads.idle(), this.notices.idle()]);
  }

  /** With no scope applied. */
  vehicles(): Iterable<Vehicle> {
    return this.byId.values();
  }

  vehicle(id: string): Vehicle | undefined {
    return this.byId.get(id);
  }

  /** Takes what a telemetry transaction has just committed, without reading it back. */
  takeTelemetry(states: ReportedState[]): void {
    const changes: VehicleChange[] = [];
    const behind: string[] = [];
    for (const state of states) {
      const before = this.byId.get(state.id);
      if (before?.version === state.version - 1) {
        changes.push(this.put(before, withReportedState(before, state)));
      } else behind.push(state.id);
    }
    this.publish(changes);
    this.rereads.add(behind);
    this.notices.add(states.map(({ id }) => id));
  }

  /** Reads again every vehicle whose version differs from the database's. */
  async reconcile(): Promise<void> {
    for await (const page of storedVersions(this.app.db)) {
      if (this.isClosed) return;
      const stale = page.filter(({ id, version, retiredAt }) =>
        retiredAt ? this.byId.has(id) : version > (this.byId.get(id)?.version ?? 0),
      );
      this.rereads.add(stale.map(({ id }) => id));
    }
    await this.rereads.idle();
  }

  async sendDigest(): Promise<void> {
    const vehicles = this.digest.take(this.byId, this.app.clock.now());
    for (const part of inPartsOf(digestPartSize, vehicles)) {
      for (const each of part) this.audience.tell(each, (watch) => watch.hearInDigest(each));
      await nextTurn();
    }
  }

  private async reread(ids: Set<string>): Promise<void> {
    const rows = await selectVehicles(this.app.db).where('vehicles.id', '=', anyOf(ids)).execute();
    const changes: VehicleChange[] = [];
    for (const row of rows) {
      ids.delete(row.id);
      const before = this.byId.get(row.id);
      if (row.version > (before?.version ?? 0)) changes.push(this.put(before, toVehicle(row)));
    }
    for (const retiredId of ids) {
      changes.push({ id: retiredId, before: this.byId.get(retiredId), isUpdate: false });
      this.byId.delete(retiredId);
    }
    this.publish(changes);
  }

  private put(before: Vehicle | undefined, after: Vehicle): VehicleChange {
    this.byId.set(after.id, after);
    if (before) this.digest.note(before, after);
    return before && updateSuffices(before, after)
      ? { id: after.id, before, after, isUpdate: true }
      : { id: after.id, before, after, isUpdate: false };
  }

  private publish(changes: VehicleChange[]): void {
    for (const listener of this.listeners) listener.hear(changes);
    for (const change of changes) {
      const tell = (watch: FleetWatch) => watch.hear(change);
      if (change.after) this.audience.tell(change.after, tell);
      if (change.before && !change.isUpdate) this.audience.tell(change.before, tell);
    }
  }

  private tellOtherServers(ids: Set<string>): Promise<void> {
    const notices = inNoticeSizes(ids).map((part) => `${this.serverId},${part.join()}`);
    return notify(this.app.db, telemetryChannel, notices);
  }
}
