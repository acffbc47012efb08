import type { Config } from '../config';
import type { Database } from '../db/connect';
import type { Ports } from '../ports';

export function realPorts(config: Config, db: Database): Ports {
  return {
    clock: { now: () => new Date() },
  };
}
