import { crc32 } from 'node:zlib';
import { distanceM, type Position } from '@fleet/domain/geo';
import { millisecondsInHour } from 'date-fns/constants';
import type { NewDevice } from '../city/city';
import { offset, shifted } from '../town/metres';
import { between, pairs } from '../town/plane';
import type { Message } from './uplink';

const pctPerKm = 3.6;
const pctPerIdleHour = 0.3;
/** What a battery keeps back for the modem. */
const reservePct = 1;

interface Ride {
  speedKmh: number;
  /** The points still ahead, each with the time when it is reached. */
  ahead: (Position & { at: number })[];
}

/** The box on one vehicle. Times are epoch milliseconds, and may be in the past. */
export class Device {
  readonly id: string;
  /** It reports, but never answers a command. */
  readonly deaf: boolean;
  /** Its modem gives out within a day. */
  readonly frail: boolean;
  /** It neither reports nor answers. */
  muted = false;
  locked = true;
  position: Position;
  batteryPct: number | null;
  reportedAt = 0;

  /** Decides the device's quirks, so that they are the same on every run. */
  private readonly hash: number;
  private ride?: Ride;

  constructor(
    { deviceId, lat, lon, batteryPct }: NewDevice,
    private readonly send: (message: Message) => void,
  ) {
    this.id = deviceId;
    this.position = { lat, lon };
    this.batteryPct = batteryPct;
    this.hash = crc32(deviceId);
    this.frail = this.hash % 67 === 0;
    this.deaf = this.hash % 67 === 1;
  }

  get isRidden(): boolean {
    return this.ride !== undefined;
  }

  startRide(path: Position[], speedKmh: number, now: number): void {
    let at = now;
    const ahead = pairs([this.position, ...path]).map(([from, to]) => {
      at += (distanceM(from, to) / 1000 / speedKmh) * millisecondsInHour;
      return { ...to, at };
    });
    this.ride = { speedKmh, ahead };
    this.locked = false;
    this.report(now);
  }

  endRide(now: number): void {
    if (!this.ride) return;
    this.ride = undefined;
    this.locked = true;
    this.report(now);
  }

  /** A parked device reports once in each heartbeat, at a moment of its own. */
  advanceTo(now: number, heartbeatMs: number): void {
    const beat = (at: number) => Math.floor((at + this.hash) / heartbeatMs);
    if (this.ride) this.rideOn(this.ride, now);
    else if (beat(now) > beat(this.reportedAt)) this.report(now);
  }

  report(at: number): void {
    if (this.muted) return;
    // The server takes a second report with the same time for a repeat.
    const ts = Math.max(Math.round(at), this.reportedAt + 1);
    this.drain(Math.min(1, (ts - this.reportedAt) / millisecondsInHour) * pctPerIdleHour);
    this.reportedAt = ts;
    this.send({
      deviceId: this.id,
      ts: new Date(ts).toISOString(),
      ...this.position,
      battery: this.batteryPct === null ? null : Math.round(this.batteryPct),
      speedKmh: this.ride?.speedKmh ?? 0,
      locked: this.locked,
      inRide: this.isRidden,
    });
  }

  private rideOn({ ahead }: Ride, now: number): void {
    let next = ahead[0];
    while (next && next.at <= now) {
      this.rollTo(next);
      ahead.shift();
      if (ahead.length > 0) this.report(next.at);
      else this.endRide(next.at);
      next = ahead[0];
    }
    if (!next || now <= this.reportedAt) return;
    const share = (now - this.reportedAt) / (next.at - this.reportedAt);
    this.rollTo(shifted(this.position, between([0, 0], offset(this.position, next), share)));
    this.report(now);
  }

  private rollTo({ lat, lon }: Position): void {
    this.drain((distanceM(this.position, { lat, lon }) / 1000) * pctPerKm);
    this.position = { lat, lon };
  }

  private drain(pct: number): void {
    if (this.batteryPct !== null)
      this.batteryPct = Math.max(Math.min(reservePct, this.batteryPct), this.batteryPct - pct);
  }
}
