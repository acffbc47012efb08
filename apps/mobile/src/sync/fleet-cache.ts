import type { Vehicle } from '@fleet/domain/vehicle';
import type { Cache } from './cache';
import type { FleetStore } from './fleet-store';

const pagePrefix = 'fleet/page/';
/** Written after the pages, so it also says that they are complete. */
const stampKey = 'whole-fleet';
const idsPerPage = 1000;
/** The first release kept the fleet in one entry, and its newer rows in another. */
const unpagedKeys = ['fleet', 'fleet/newer'];

interface Stamp {
  updatedAt: number | undefined;
}

const pageOf = (id: string) => Math.floor(Number(id) / idsPerPage);
const idsOn = (page: number) =>
  Array.from({ length: idsPerPage }, (_, at) => String(page * idsPerPage + at));
const nextTurn = () => new Promise((resolve) => setTimeout(resolve));

/**
 * The fleet's copy on the device. A large fleet is tens of megabytes, so it is kept in pages: only
 * those that have changed are written, and the screen gets a turn between two of them.
 */
export class FleetCache {
  private readonly storedPages = new Set<number>();
  private readonly stalePages = new Set<number>();

  constructor(
    private readonly fleet: FleetStore,
    private readonly cache: Cache,
  ) {}

  /** Fills the store, and starts to note its changes. Says when the copy was last current. */
  restore(): number | undefined {
    const keys = this.cache.keys().filter((key) => key.startsWith(pagePrefix));
    for (const key of keys) this.storedPages.add(Number(key.slice(pagePrefix.length)));
    const vehicles = keys.flatMap((key) => this.cache.take(key) as Vehicle[]);
    const stamp = this.cache.take(stampKey) as Stamp | undefined;
    if (stamp) this.fleet.replace(vehicles);
    this.fleet.subscribe((changedIds) => this.noteChanges(changedIds));
    return stamp ? stamp.updatedAt : this.convertUnpaged();
  }

  async save(stamp: Stamp): Promise<void> {
    const writes = [];
    for (const page of [...this.stalePages]) {
      if (writes.length) await nextTurn();
      // Another save may have got to it first.
      if (this.stalePages.has(page)) writes.push(this.savePage(page));
    }
    const isWhole = (await Promise.all(writes)).every(Boolean);
    if (isWhole && (await this.cache.writeForNextStart(stampKey, stamp))) {
      await Promise.all(unpagedKeys.map((key) => this.cache.remove(key)));
    }
  }

  async saveVehicle(id: string): Promise<void> {
    await this.savePage(pageOf(id));
  }

  private convertUnpaged(): number | undefined {
    const [whole, newerRows = []] = unpagedKeys.map((key) => this.cache.read(key));
    if (!whole) return undefined;
    const { vehicles, updatedAt } = whole as Stamp & { vehicles: Vehicle[] };
    this.fleet.replace(vehicles);
    this.fleet.refresh(newerRows as Vehicle[]);
    void this.save({ updatedAt });
    return updatedAt;
  }

  private async savePage(page: number): Promise<boolean> {
    this.storedPages.add(page);
    this.stalePages.delete(page);
    const vehicles = this.fleet.confirmedVehicles(idsOn(page));
    const isSaved = await this.cache.writeForNextStart(`${pagePrefix}${page}`, vehicles);
    if (!isSaved) this.stalePages.add(page);
    return isSaved;
  }

  private noteChanges(changedIds: Iterable<string> | undefined): void {
    // A snapshot may have emptied a page.
    if (!changedIds) for (const page of this.storedPages) this.stalePages.add(page);
    const ids = changedIds ?? this.fleet.all().map(({ id }) => id);
    for (const id of ids) this.stalePages.add(pageOf(id));
  }
}
