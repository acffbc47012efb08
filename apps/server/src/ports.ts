export interface Clock {
  now(): Date;
}

/** All that the server needs of the outside world, apart from PostgreSQL. */
export interface Ports {
  clock: Clock;
}
