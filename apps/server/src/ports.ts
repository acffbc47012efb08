import type { Address } from '@fleet/domain/address';
import type { Notification } from '@fleet/domain/notification';

export interface Clock {
  now(): Date;
}

export interface Geocoder {
  /** The best match first. */
  search(q: string): Promise<Address[]>;
  /** The nearest address, if one is in reach. */
  reverse(lat: number, lon: number): Promise<Address | null>;
}

export interface PhotoStore {
  /** Resolves once the photo would survive a crash. */
  put(storageId: string, jpeg: Buffer): Promise<void>;
  get(storageId: string): Promise<Buffer>;
  /** Removing a photo that is not there is no error. */
  remove(storageId: string): Promise<void>;
}

export interface Notifier {
  /** They are already recorded, so a failure loses nothing. */
  deliver(notifications: Notification[]): Promise<void>;
}

/** All that the server needs of the outside world, apart from PostgreSQL. */
export interface Ports {
  clock: Clock;
  geocoder: Geocoder;
  notifier: Notifier;
  photoStore: PhotoStore;
}
