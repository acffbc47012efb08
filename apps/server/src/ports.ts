import type { Address } from '@fleet/domain/address';

export interface Clock {
  now(): Date;
}

export interface Geocoder {
  /** The best match first. */
  search(q: string): Promise<Address[]>;
  /** The nearest address, if one is in reach. */
  reverse(lat: number, lon: number): Promise<Address | null>;
}

/** All that the server needs of the outside world, apart from PostgreSQL. */
export interface Ports {
  clock: Clock;
  geocoder: Geocoder;
}
