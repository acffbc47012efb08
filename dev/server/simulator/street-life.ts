import { lowBelowPct } from '@fleet/domain/battery';
import { hasPosition } from '@fleet/domain/geo';
import { Random } from '@fleet/domain/random';
import { isHeld } from '@fleet/domain/vehicle';
import { millisecondsInHour } from 'date-fns/constants';
import type { City, NewDevice } from '../city/city';
import { shifted } from '../town/metres';
import { Device } from './device';
import type { VehicleRecord } from './records';
import type { Message } from './uplink';

export interface Pace {
  stepMs: number;
  heartbeatMs: number;
  /** How much of the fleet is being ridden at any time. */
  riddenShare: number;
}

/** Above this, an unseen crew swaps batteries, so that a town left running never goes flat. */
const mostLowShare = 0.13;
const leastPctToRent = 10;
const swapTakesMs = 6000;

const isBelow = ({ batteryPct }: Device, pct: number) => batteryPct !== null && batteryPct < pct;

/** What happens to a city's vehicles as time passes. It knows no clock, network or database. */
export class StreetLife {
  readonly devices = new Map<string, Device>();
  private records = new Map<string, VehicleRecord>();
  private readonly breakdowns = new Map<Device, number>();
  private readonly swaps = new Map<Device, number>();
  private readonly random = new Random(1);

  constructor(
    private readonly city: City,
    private readonly send: (message: Message) => void,
  ) {
    for (const device of city.devices) this.install(device);
  }

  /** Takes up what an earlier run, a member of staff or another sender has changed. */
  follow(records: VehicleRecord[], now: number): void {
    for (const record of records) {
      const device = this.devices.get(record.iotDeviceId) ?? this.deliver(record.iotDeviceId);
      if (!this.records.has(device.id) && device.frail) this.planBreakdown(device, record, now);
      this.resume(device, record, now);
      if (isHeld(record.status)) device.endRide(now);
    }
    this.records = new Map(records.map((record) => [record.iotDeviceId, record]));
  }

  /** Whoever opened the lid puts in a fresh battery a little later. */
  openBattery(device: Device, now: number): void {
    this.swaps.set(device, now + swapTakesMs);
  }

  advanceTo(now: number, { heartbeatMs, riddenShare }: Pace): void {
    for (const [device, at] of this.swaps) if (at <= now) this.swapBattery(device, now);
    for (const [device, at] of this.breakdowns) {
      if (at > now) continue;
      device.endRide(now);
      device.muted = true;
      this.breakdowns.delete(device);
    }
    const devices = [...this.devices.values()];
    for (const device of devices) device.advanceTo(now, heartbeatMs);

    const ridden = devices.filter((device) => device.isRidden).length;
    for (let wanted = devices.length * riddenShare - ridden; wanted > 0; wanted--) {
      this.offerRide(this.random.pick(devices), now);
    }
    const low = devices.filter((device) => isBelow(device, lowBelowPct) && this.isFree(device));
    if (low.length > devices.length * mostLowShare) this.swapBattery(this.random.pick(low), now);
  }

  private install(fresh: NewDevice): Device {
    const device = new Device(fresh, this.send);
    this.devices.set(device.id, device);
    return device;
  }

  /** A vehicle that an admin has just registered turns up in the city's centre. */
  private deliver(deviceId: string): Device {
    const place = shifted(this.city.centre, [this.random.between(-30, 30), 20]);
    return this.install({ deviceId, ...place, batteryPct: 100 });
  }

  private planBreakdown(device: Device, { lastTelemetryAt }: VehicleRecord, now: number): void {
    const hoursLeft = lastTelemetryAt === null ? this.random.between(12, 23) : 0;
    this.breakdowns.set(device, now + hoursLeft * millisecondsInHour);
  }

  private resume(device: Device, record: VehicleRecord, now: number): void {
    const heardAt = Date.parse(record.lastTelemetryAt ?? '');
    if (!hasPosition(record) || !(heardAt > device.reportedAt)) return;
    device.position = { lat: record.lat, lon: record.lon };
    device.batteryPct = record.batteryPct;
    device.locked = record.locked !== false || record.inRide === true;
    device.reportedAt = heardAt;
    device.endRide(now);
    if (record.inRide) device.report(now);
  }

  /** Riders and the unseen crew leave alone whatever staff hold or are on their way to. */
  private isFree({ id, muted, locked, isRidden }: Device): boolean {
    const record = this.records.get(id);
    if (!record || isHeld(record.status) || record.isAssigned) return false;
    return locked && !muted && !isRidden;
  }

  private offerRide(device: Device, now: number): void {
    const awaitsWork = this.records.get(device.id)?.hasOpenTask;
    if (!this.isFree(device) || awaitsWork || isBelow(device, leastPctToRent)) return;
    const path = this.city.ridePath(device.position, this.random);
    if (path.length > 0) device.startRide(path, this.random.integer(13, 22), now);
  }

  private swapBattery(device: Device, now: number): void {
    this.swaps.delete(device);
    device.batteryPct = 100;
    device.report(now);
  }
}
