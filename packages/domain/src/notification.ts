import type { BatchType } from './batch';
import type { TaskType } from './task';
import type { VehicleStatus } from './vehicle';

/** Facts as they stood at the time. The app words them in the reader's language. */
export type Notice =
  | { kind: 'loadHandedOver'; byName: string }
  | { kind: 'missingSignalled'; vehicleId: string; qrCode: string }
  | { kind: 'taskAssigned'; byName: string; taskType: TaskType; vehicleId: string; qrCode: string }
  | {
      kind: 'batchAssigned' | 'batchExtended';
      byName: string;
      batchId: string;
      batchType: BatchType;
      count: number;
    }
  | {
      kind: 'statusSuperseded';
      byName: string;
      vehicleId: string;
      qrCode: string;
      /** What the recipient set. */
      status: VehicleStatus;
      /** What `byName` set later. */
      laterStatus: VehicleStatus;
    };

export interface Notification {
  id: string;
  /** The recipient. */
  staffId: string;
  notice: Notice;
  createdAt: string;
  readAt: string | null;
}
