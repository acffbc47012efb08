import type { Address } from '@fleet/domain/address';
import type { DeviceCommandKind } from '@fleet/domain/command';
import type { Position } from '@fleet/domain/geo';
import type { Refusal } from '@fleet/domain/refusal';
import type { Notification } from '@fleet/domain/notification';
import type { Plan, PlanOptions } from '@fleet/domain/route';
import type { ShiftWork } from '@fleet/domain/shift-split';
import type { Tour } from '@fleet/domain/tours/problem';
import type { VehicleStatus } from '@fleet/domain/vehicle';

export interface Clock {
  now(): Date;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once a mail server has taken it. */
  send(mail: Mail): Promise<void>;
}

export interface RoutePlanner {
  /** Visits every stop once, from the origin, and ends at the last. */
  plan(origin: Position, stops: Position[], options?: PlanOptions): Promise<Plan>;
}

export interface ShiftSplitter {
  /** A tour for each crew. Together the crews must have room for every stop. */
  split(work: ShiftWork): Promise<Tour[] | Refusal>;
}

export interface Geocoder {
  /** The best match first. */
  search(q: string): Promise<Address[]>;
  /** The nearest address, if one is in reach. */
  reverse(lat: number, lon: number): Promise<Address | null>;
}

export interface PhotoStore {
  /** Resolves once the photo would survive a crash. */
  put(storageId: string, jpeg: Buffer): Promise<void>;
  get(storageId: string): Promise<Buffer>;
  /** Removing a photo that is not there is no error. */
  remove(storageId: string): Promise<void>;
}

export interface Notifier {
  /** They are already recorded, so a failure loses nothing. */
  deliver(notifications: Notification[]): Promise<void>;
}

export interface DeviceCommand {
  commandId: string;
  deviceId: string;
  kind: DeviceCommandKind;
  /** The platform must drop the command after this, as staff will have been told that it failed. */
  expiresAt: string;
}

export interface DeviceGateway {
  /** A refusal is definite. When it throws, the platform may or may not have the command. */
  send(command: DeviceCommand): Promise<Refusal | undefined>;
}

export interface StatusEvent {
  /** The same on every try. */
  id: string;
  type: 'vehicle.status';
  vehicleId: string;
  qrCode: string;
  deviceId: string;
  /** Counts this vehicle's events from 1, with no gaps. */
  sequence: number;
  status: VehicleStatus;
  retired: boolean;
  /** Staff have twice failed to find it where it says that it is. */
  missing: boolean;
  rentable: boolean;
  at: string;
}

export interface RiderPlatform {
  /** Resolves once the platform has accepted the event. */
  tell(event: StatusEvent): Promise<void>;
}

/** All that the server needs of the outside world, apart from PostgreSQL. */
export interface Ports {
  clock: Clock;
  deviceGateway: DeviceGateway;
  geocoder: Geocoder;
  mailer: Mailer;
  notifier: Notifier;
  photoStore: PhotoStore;
  /** Undefined when none is set up. */
  riderPlatform: RiderPlatform | undefined;
  routePlanner: RoutePlanner;
  shiftSplitter: ShiftSplitter;
}
