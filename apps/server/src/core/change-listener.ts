import { EventEmitter } from 'node:events';
import { topics } from '@fleet/domain/topic';
import pg from 'pg';
import type { Logger } from 'pino';
import { changesChannel, type Change } from './changes';

export const telemetryChannel = 'telemetry';

const reconnectAfterMs = 1000;

interface Events {
  change: [change: Change];
  telemetry: [payload: string];
  /** Notices may have been missed. */
  reconnect: [];
}

/** Hears what every server, this one included, announces through PostgreSQL. */
export class ChangeListener extends EventEmitter<Events> {
  private client?: pg.Client;
  private retry?: ReturnType<typeof setTimeout>;
  private closed = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly log: Logger,
  ) {
    super();
    this.setMaxListeners(0);
  }

  async open(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      connectionTimeoutMillis: 10_000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
    });
    this.client = client;
    client.on('error', (err) => this.log.warn({ err }, 'Lost the connection for live changes'));
    client.once('end', () => this.reopenSoon());
    client.on('notification', ({ channel, payload = '' }) => {
      if (channel === telemetryChannel) this.emit('telemetry', payload);
      else this.emit('change', JSON.parse(payload) as Change);
    });
    await client.connect();
    await client.query(`listen ${changesChannel}; listen ${telemetryChannel}`);
  }

  async close(): Promise<void> {
    this.closed = true;
    clearTimeout(this.retry);
    await this.client?.end();
  }

  private reopenSoon(): void {
    if (this.closed) return;
    clearTimeout(this.retry);
    this.retry = setTimeout(() => {
      this.open().then(
        () => {
          this.emit('reconnect');
          for (const topic of topics) this.emit('change', { topic });
        },
        () => this.reopenSoon(),
      );
    }, reconnectAfterMs);
  }
}
