import { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import type { ClientBase, PoolConfig } from 'pg';
import type { Config } from '../config';

const heartbeatMs = 2000;

/**
 * The connection settings of a running server. A line can go dead without closing, and then both
 * of its ends would wait for hours. Migrations and `fleet` commands have no such limits.
 */
export function withTimeLimits({ DATABASE_URL, DATABASE_TIMEOUT_SECONDS }: Config): PoolConfig {
  const limitMs = DATABASE_TIMEOUT_SECONDS * 1000;
  return {
    connectionString: DATABASE_URL,
    connectionTimeoutMillis: limitMs / 2,
    idleTimeoutMillis: limitMs / 2,
    // A vanished server's locks are freed before those who wait for them give up.
    idle_in_transaction_session_timeout: limitMs / 2,
    // PostgreSQL gives up before we do, so that it never works on for nobody.
    statement_timeout: limitMs - 1000,
    // The driver's own `query_timeout` would hand the dead connection back to the pool.
    stream() {
      const socket = new Socket();
      return socket.setTimeout(limitMs, () => socket.destroy(new Error('PostgreSQL is silent')));
    },
  };
}

/** For a connection that only listens, so that a quiet night is no silence. It throws when that ends. */
export async function keepAsking(client: ClientBase): Promise<never> {
  for (;;) {
    await sleep(heartbeatMs, undefined, { ref: false });
    await client.query('select');
  }
}
