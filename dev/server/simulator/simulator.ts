import { setTimeout as sleep } from 'node:timers/promises';
import type { App } from '@fleet/server/app';
import { WebhookSigner } from '@fleet/server/core/webhook-signer';
import type { DeviceCommand } from '@fleet/server/ports';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { City } from '../city/city';
import type { Device } from './device';
import { readRecords } from './records';
import { StreetLife, type Pace } from './street-life';
import { Uplink } from './uplink';

const past: Pace = {
  stepMs: 2 * millisecondsInMinute,
  heartbeatMs: millisecondsInHour,
  riddenShare: 0.012,
};
const live: Pace = { stepMs: 1500, heartbeatMs: millisecondsInMinute, riddenShare: 0.06 };

/** Plays the IoT platform: all that it tells the server goes through signed `POST /telemetry`. */
export class Simulator {
  private readonly uplink: Uplink;
  private readonly life: StreetLife;

  constructor(
    private readonly app: Pick<App, 'db' | 'config' | 'log'>,
    readonly city: City,
    serverUrl: string,
  ) {
    this.uplink = new Uplink(serverUrl, new WebhookSigner(app.config.TELEMETRY_SECRET));
    this.life = new StreetLife(city, this.uplink.add);
  }

  /** Plays the time since the fleet last reported, as far back as the city keeps history. */
  async catchUp(): Promise<void> {
    const records = await readRecords(this.app.db);
    const from = records.reduce(
      (latest, { lastTelemetryAt }) => Math.max(latest, Date.parse(lastTelemetryAt ?? '') || 0),
      Date.now() - this.city.historyMs,
    );
    this.life.follow(records, from);
    for (let at = from + past.stepMs; at < Date.now(); at += past.stepMs) {
      this.life.advanceTo(at, past);
      if (this.uplink.hasFullRequest) await this.uplink.flush();
    }
    await this.step();
  }

  /** Keeps the city going until the process ends. */
  async run(): Promise<never> {
    for (;;) {
      await sleep(live.stepMs);
      await this.step().catch((err: unknown) =>
        this.app.log.warn({ err }, 'The simulator missed a step'),
      );
    }
  }

  get devices(): ReadonlyMap<string, Device> {
    return this.life.devices;
  }

  /** The acknowledgement and the new state leave with the next step. */
  obey({ commandId, deviceId, kind }: DeviceCommand): void {
    const device = this.devices.get(deviceId);
    if (!device || device.muted || device.deaf) return;
    if ((kind === 'lock' || kind === 'open_battery') && device.isRidden) {
      this.uplink.add({ commandId, deviceId, ok: false, error: 'The wheels are turning' });
      return;
    }
    this.uplink.add({ commandId, deviceId, ok: true });
    if (kind === 'lock' || kind === 'unlock') device.locked = kind === 'lock';
    if (kind === 'open_battery') this.life.openBattery(device, Date.now());
    device.report(Date.now());
  }

  private async step(): Promise<void> {
    this.life.follow(await readRecords(this.app.db), Date.now());
    this.life.advanceTo(Date.now(), live);
    await this.uplink.flush();
  }
}
