import { isDeepStrictEqual } from 'node:util';
import { toUpdate, type FleetMessage, type Focus } from '@fleet/domain/fleet-feed';
import { isWithin } from '@fleet/domain/geo';
import type { Vehicle } from '@fleet/domain/vehicle';
import type { Actor } from '../../core/actor';
import { seesVehicle } from '../../core/scope';

/** An update leaves everyone's access to the vehicle as it was. */
export type VehicleChange =
  | { id: string; isUpdate: true; before: Vehicle; after: Vehicle }
  | { id: string; isUpdate: false; before?: Vehicle; after?: Vehicle };

interface Fleet {
  vehicles(): Iterable<Vehicle>;
  vehicle(id: string): Vehicle | undefined;
}

/** One huge message would look like silence to a phone's heartbeat on a weak signal. */
const snapshotPartSize = 1000;

function focusTest({ viewport, vehicleIds }: Focus) {
  const followed = new Set(vehicleIds);
  return (vehicle: Vehicle) =>
    (viewport !== null && isWithin(viewport, vehicle)) ||
    (followed.size > 0 && followed.has(vehicle.id));
}

/**
 * Decides what one subscriber is sent. It keeps no list of what they hold: they hold their whole
 * scope, so the two sides of a change say whether a vehicle came or went.
 */
export class FleetWatch {
  private isInFocus: (vehicle: Vehicle) => boolean;

  /** Whole records to send. Undefined stands for a removal. */
  private readonly records = new Map<string, Vehicle | undefined>();
  private readonly updates = new Map<string, Vehicle>();

  constructor(
    private actor: Actor,
    private readonly fleet: Fleet,
    focus: Focus,
  ) {
    this.isInFocus = focusTest(focus);
  }

  snapshot(): FleetMessage[] {
    const vehicles = [...this.fleet.vehicles()].filter((each) => seesVehicle(this.actor, each));
    const parts: FleetMessage[] = [];
    while (vehicles.length > snapshotPartSize) {
      parts.push({ type: 'snapshot', vehicles: vehicles.splice(-snapshotPartSize), more: true });
    }
    return [...parts, { type: 'snapshot', vehicles }];
  }

  hear({ id, isUpdate, before, after }: VehicleChange): void {
    if (isUpdate) {
      const isUrgent = before.status !== after.status || before.lat === null;
      if (isUrgent || this.isInFocus(after) || this.isInFocus(before)) this.update(after);
    } else if (after && seesVehicle(this.actor, after)) this.replace(id, after);
    else if (before && seesVehicle(this.actor, before)) this.replace(id, undefined);
  }

  hearInDigest(vehicle: Vehicle): void {
    if (!this.isInFocus(vehicle)) this.update(vehicle);
  }

  /** What comes into focus may be a minute behind, so it is brought up to date. */
  refocus(focus: Focus): void {
    const wasInFocus = this.isInFocus;
    this.isInFocus = focusTest(focus);
    for (const vehicle of this.fleet.vehicles()) {
      if (this.isInFocus(vehicle) && !wasInFocus(vehicle)) this.update(vehicle);
    }
  }

  /** All that has gathered since the last message, for the actor's access as it now stands. */
  nextMessage(actor: Actor): FleetMessage | undefined {
    if (actor !== this.actor) this.changeAccess(actor);
    if (!this.records.size && !this.updates.size) return undefined;

    const message: FleetMessage = { type: 'changes' };
    for (const [id, vehicle] of this.records) {
      if (vehicle) (message.vehicles ??= []).push(vehicle);
      else (message.removedIds ??= []).push(id);
    }
    if (this.updates.size) message.updates = Array.from(this.updates.values(), toUpdate);
    this.records.clear();
    this.updates.clear();
    return message;
  }

  private changeAccess(actor: Actor): void {
    for (const vehicle of this.mayComeOrGo(this.actor, actor)) {
      const sees = seesVehicle(actor, vehicle);
      if (sees !== seesVehicle(this.actor, vehicle)) {
        this.replace(vehicle.id, sees ? vehicle : undefined);
      }
    }
    this.actor = actor;
  }

  /** Access is read again after each step of a task, which must not cost a pass over the fleet. */
  private mayComeOrGo(was: Actor, is: Actor): Iterable<Vehicle> {
    if (was.role !== is.role || !isDeepStrictEqual(was.unitIds, is.unitIds))
      return this.fleet.vehicles();
    const assignedIds = [...was.assignedVehicleIds, ...is.assignedVehicleIds];
    return assignedIds.flatMap((id) => this.fleet.vehicle(id) ?? []);
  }

  private update(vehicle: Vehicle): void {
    if (!seesVehicle(this.actor, vehicle)) return;
    // A digest takes a moment to reach every watch, so a newer copy may be waiting.
    const waiting = this.updates.get(vehicle.id);
    if (!waiting || waiting.version < vehicle.version) this.updates.set(vehicle.id, vehicle);
  }

  private replace(id: string, vehicle: Vehicle | undefined): void {
    this.records.set(id, vehicle);
    this.updates.delete(id);
  }
}
