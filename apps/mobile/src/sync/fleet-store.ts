import { withUpdate, type FleetChanges } from '@fleet/domain/fleet-feed';
import type { Vehicle } from '@fleet/domain/vehicle';
import { shallow } from 'zustand/vanilla/shallow';
import type { Unsubscribe } from '../ports';

/** What a pending action is expected to do to its vehicle. */
export interface Guess {
  vehicleId: string;
  apply(vehicle: Vehicle): Vehicle;
}

/** With no ids, every vehicle may have changed. An id that `get` no longer knows was removed. */
export type FleetListener = (changedIds?: ReadonlySet<string>) => void;

/** At one version, a whole row can still say more than the update before it did. */
const isNews = (vehicle: Vehicle, known: Vehicle) =>
  vehicle.version === known.version ? !shallow(vehicle, known) : vehicle.version > known.version;

/** Every vehicle in the person's scope. Readers see it with pending actions laid on top. */
export class FleetStore {
  /** False until the first snapshot, or its cached copy, is in. */
  isLoaded = false;

  private confirmed = new Map<string, Vehicle>();
  private guesses: Guess[] = [];
  private guessed = new Map<string, Vehicle>();
  private list?: Vehicle[];
  private readonly listeners = new Set<FleetListener>();

  readonly get = (id: string): Vehicle | undefined =>
    this.guessed.get(id) ?? this.confirmed.get(id);

  /** The same array until something changes. */
  readonly all = (): readonly Vehicle[] => (this.list ??= this.listed());

  readonly subscribe = (listener: FleetListener): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Without guesses, which never enter the cache. */
  confirmedVehicles(ids: string[]): Vehicle[] {
    return ids.map((id) => this.confirmed.get(id)).filter((vehicle) => vehicle !== undefined);
  }

  /** A snapshot wins even over higher versions, which a restored database leaves behind. */
  replace(vehicles: Vehicle[]): void {
    // The order decides where clusters stand, so the cache and the server must give the same one.
    const inOrder = [...vehicles].sort((a, b) => Number(a.id) - Number(b.id));
    this.confirmed = new Map(inOrder.map((vehicle) => [vehicle.id, vehicle]));
    this.isLoaded = true;
    this.changed();
  }

  apply({ vehicles = [], updates = [], removedIds = [] }: FleetChanges): void {
    const ids = new Set(removedIds);
    const keepIfNewer = (vehicle: Vehicle) => {
      const known = this.confirmed.get(vehicle.id);
      if (known && !isNews(vehicle, known)) return;
      this.confirmed.set(vehicle.id, vehicle);
      ids.add(vehicle.id);
    };
    vehicles.forEach(keepIfNewer);
    for (const update of updates) {
      const known = this.confirmed.get(update[0]);
      // Looking at a vehicle brings its last update again.
      if (known && update[1] > known.version) keepIfNewer(withUpdate(known, update));
    }
    for (const id of removedIds) this.confirmed.delete(id);
    if (ids.size) this.changed(ids);
  }

  /** Takes the rows that an action returned. Only the feed adds vehicles: a reply may be old. */
  refresh(vehicles: Vehicle[]): void {
    this.apply({ vehicles: vehicles.filter(({ id }) => this.confirmed.has(id)) });
  }

  setGuesses(guesses: Guess[]): void {
    const ids = new Set([...this.guesses, ...guesses].map(({ vehicleId }) => vehicleId));
    this.guesses = guesses;
    if (ids.size) this.changed(ids);
  }

  private listed(): Vehicle[] {
    const vehicles = [...this.confirmed.values()];
    return this.guessed.size ? vehicles.map((each) => this.guessed.get(each.id) ?? each) : vehicles;
  }

  private changed(ids?: ReadonlySet<string>): void {
    this.list = undefined;
    this.guessed = new Map(ids ? [...this.guessed].filter(([id]) => !ids.has(id)) : []);
    for (const guess of this.guesses) {
      const vehicle = this.get(guess.vehicleId);
      if (vehicle && (!ids || ids.has(vehicle.id)))
        this.guessed.set(vehicle.id, guess.apply(vehicle));
    }
    for (const listener of this.listeners) listener(ids);
  }
}
