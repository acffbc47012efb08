import { withUpdate, type FleetChanges } from '@fleet/domain/fleet-feed';
import type { Vehicle } from '@fleet/domain/vehicle';
import type { Unsubscribe } from '../ports';

/** What a pending action is expected to do to its vehicle. */
export interface Guess {
  vehicleId: string;
  apply(vehicle: Vehicle): Vehicle;
}

/** With no ids, every vehicle may have changed. An id that `get` no longer knows was removed. */
export type FleetListener = (changedIds?: ReadonlySet<string>) => void;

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
  readonly all = (): readonly Vehicle[] =>
    (this.list ??= Array.from(
      this.confirmed.values(),
      (each) => this.guessed.get(each.id) ?? each,
    ));

  readonly subscribe = (listener: FleetListener): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Without guesses, which never enter the cache. */
  confirmedVehicles(): Vehicle[] {
    return [...this.confirmed.values()];
  }

  /** A snapshot wins even over higher versions, which a restored database leaves behind. */
  replace(vehicles: Vehicle[]): void {
    this.confirmed = new Map(vehicles.map((vehicle) => [vehicle.id, vehicle]));
    this.isLoaded = true;
    this.changed();
  }

  apply({ vehicles = [], updates = [], removedIds = [] }: FleetChanges): void {
    const ids = new Set(removedIds);
    const keepIfNewer = (vehicle: Vehicle) => {
      if (vehicle.version < (this.confirmed.get(vehicle.id)?.version ?? 0)) return;
      this.confirmed.set(vehicle.id, vehicle);
      ids.add(vehicle.id);
    };
    vehicles.forEach(keepIfNewer);
    for (const update of updates) {
      const known = this.confirmed.get(update[0]);
      if (known) keepIfNewer(withUpdate(known, update));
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
