import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { z } from 'zod';
import { id, note } from './fields';
import type { Refusal } from './refusal';
import { vehicleStatuses, type VehicleStatus } from './vehicle';

export const maxCommandVehicles = 50;
export const commandDeadlineMs = 30_000;

export const deviceCommandKinds = ['lock', 'unlock', 'alarm', 'open_battery'] as const;
export type DeviceCommandKind = (typeof deviceCommandKinds)[number];
export type CommandKind = DeviceCommandKind | 'set_status';
export type CommandState = 'sent' | 'confirmed' | 'failed';
export type CommandFailure = Pick<Refusal, 'code' | 'values'>;

const vehicleIds = z
  .array(id)
  .min(1, 'required')
  .max(maxCommandVehicles, 'tooManyForCommand')
  .transform((ids) => [...new Set(ids)]);

export const commandRequestSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(deviceCommandKinds), vehicleIds }),
  z.object({
    kind: z.literal('set_status'),
    vehicleIds,
    payload: z.enum(vehicleStatuses),
    note: note.optional(),
  }),
]);
export type CommandRequest = z.infer<typeof commandRequestSchema>;

export interface CommandResult {
  vehicleId: string;
  state: CommandState;
  /** Why it failed, in English. */
  error?: string;
  /** The same, for the app to word in the person's language. */
  failure?: CommandFailure;
  /** When the device answered, even if that was too late to count. */
  acknowledgedAt: string | null;
}

export interface Command {
  id: string;
  vehicleIds: string[];
  kind: CommandKind;
  payload: VehicleStatus | null;
  staffId: string;
  createdAt: string;
  expiresAt: string;
  results: CommandResult[];
}

/** Long enough to cover a wait at a red light. */
const riddenWithinMs = minutesToMilliseconds(2);

interface Motion {
  inRide: boolean | null;
  lastMovingAt: string | null;
  lastTelemetryAt: string | null;
}

function isBeingRidden({ inRide, lastMovingAt, lastTelemetryAt }: Motion, nowMs: number) {
  if (inRide) return true;
  if (lastMovingAt === null) return false;
  return lastMovingAt === lastTelemetryAt || nowMs - Date.parse(lastMovingAt) <= riddenWithinMs;
}

/** On some hardware Lock brakes the wheel, so it is never sent while a rider may be aboard. */
export function endangersRider(kind: CommandKind, motion: Motion, nowMs: number): boolean {
  return (kind === 'lock' || kind === 'open_battery') && isBeingRidden(motion, nowMs);
}
