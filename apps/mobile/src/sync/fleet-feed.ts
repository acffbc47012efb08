import { maxFollowedVehicles, type FleetMessage, type Focus } from '@fleet/domain/fleet-feed';
import type { Vehicle } from '@fleet/domain/vehicle';
import type { Unsubscribe } from '../ports';
import type { Api } from './api';
import type { Cache } from './cache';
import { FleetCache } from './fleet-cache';
import type { FleetStore } from './fleet-store';
import type { LiveConnection } from './live-connection';

const saveEveryMs = 30_000;

/** Fills the fleet store, first from the cache and then live, and keeps the cache current. */
export class FleetFeed {
  /** When the fleet was last known to be current. */
  updatedAt?: number;

  private readonly copy: FleetCache;
  private readonly interests = new Set<Partial<Focus>>();
  /** Set once a snapshot is complete. */
  private watch?: { socket: Api; watchId: string; sentFocus: string };

  constructor(
    private readonly fleet: FleetStore,
    cache: Cache,
    private readonly connection: LiveConnection,
  ) {
    this.copy = new FleetCache(fleet, cache);
    this.updatedAt = this.copy.restore();
  }

  follow(newId: () => string): Unsubscribe {
    return this.connection.whileOnline((socket) => {
      const [watchId, focus] = [newId(), this.focus()];
      const snapshot: Vehicle[] = [];
      const onData = (message: FleetMessage) => {
        if (message.type === 'changes') {
          this.fleet.apply(message);
          return;
        }
        snapshot.push(...message.vehicles);
        if (message.more) return;
        this.fleet.replace(snapshot.splice(0));
        this.watch = { socket, watchId, sentFocus: JSON.stringify(focus) };
        this.sendFocus();
        void this.save();
      };
      const feed = socket.vehicles.inViewport.subscribe(
        { watchId, ...focus },
        { onData, onError: this.connection.drop },
      );
      const saving = setInterval(() => void this.save(), saveEveryMs);
      return {
        unsubscribe: () => {
          feed.unsubscribe();
          clearInterval(saving);
          if (this.watch) void this.save();
          this.watch = undefined;
        },
      };
    });
  }

  /** Asks for these vehicles' changes at once, until the returned function is called. */
  lookAt(interest: Partial<Focus>): Unsubscribe {
    // Waits a turn, so that one interest replacing another costs one message.
    const sendSoon = () => setTimeout(() => this.sendFocus());
    this.interests.add(interest);
    sendSoon();
    return () => {
      this.interests.delete(interest);
      sendSoon();
    };
  }

  async save(): Promise<void> {
    if (!this.fleet.isLoaded) return;
    if (this.watch) this.updatedAt = this.connection.heardAt;
    await this.copy.save({ updatedAt: this.updatedAt });
  }

  /** Keeps one row at once, without the cost of writing the whole fleet. */
  async saveVehicle(id: string): Promise<void> {
    if (this.fleet.isLoaded) await this.copy.saveVehicle(id);
  }

  private focus(): Focus {
    const latestFirst = [...this.interests].reverse();
    const ids = new Set(latestFirst.flatMap(({ vehicleIds = [] }) => vehicleIds));
    return {
      viewport: latestFirst.find(({ viewport }) => viewport)?.viewport ?? null,
      // An id from a mistyped address would get the whole subscription refused.
      vehicleIds: [...ids].filter(this.fleet.get).slice(0, maxFollowedVehicles),
    };
  }

  private sendFocus(): void {
    const focus = this.focus();
    if (!this.watch || this.watch.sentFocus === JSON.stringify(focus)) return;
    this.watch.sentFocus = JSON.stringify(focus);
    // If it fails, the socket is going, and the next one starts with the present focus.
    this.watch.socket.vehicles.refocus
      .mutate({ watchId: this.watch.watchId, ...focus })
      .catch(() => undefined);
  }
}
