import type { Config } from '../config';
import type { Database } from '../db/connect';
import type { Ports } from '../ports';
import { addressTableGeocoder } from './address-table-geocoder';

export function realPorts(config: Config, db: Database): Ports {
  return {
    clock: { now: () => new Date() },
    geocoder: addressTableGeocoder(db),
  };
}
