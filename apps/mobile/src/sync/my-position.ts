import type { Fix, LocationReading, Locator, Unsubscribe } from '../ports';

export type MyPosition =
  | { status: 'found'; position: Fix }
  | { status: 'locating' | 'unavailable' | 'denied'; position: null };

/** After this long with no answer the app stops waiting, though it still listens. */
const patienceMs = 10_000;

const locating: MyPosition = { status: 'locating', position: null };

/** One watch on the device's location, open while anything is subscribed. */
export class MyPositionStore {
  private state = locating;
  private readonly listeners = new Set<() => void>();
  private stop?: Unsubscribe;

  constructor(private readonly locator: Locator) {}

  readonly get = (): MyPosition => this.state;

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    this.stop ??= this.watch();
    return () => {
      this.listeners.delete(listener);
      if (this.listeners.size) return;
      this.stop?.();
      this.stop = undefined;
      this.state = locating;
    };
  };

  private watch(): Unsubscribe {
    const timer = setTimeout(() => {
      if (this.state === locating) this.hear('unavailable');
    }, patienceMs);
    const stopWatching = this.locator.watch((reading) => this.hear(reading));
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }

  private hear(reading: LocationReading): void {
    // A tunnel or a depot's roof takes the signal, and the last fix is still the best that we know.
    if (reading === 'unavailable' && this.state.position) return;
    this.state =
      typeof reading === 'string'
        ? { status: reading, position: null }
        : { status: 'found', position: reading };
    for (const listener of this.listeners) listener();
  }
}
