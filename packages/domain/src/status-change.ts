/** Status by hand. The phone runs these rules before it queues a change, and the server again. */
import { z } from 'zod';
import { statusForBattery } from './battery';
import { id, note, uuid } from './fields';
import { refuse, type Refusal } from './refusal';
import { canLead, type Role } from './staff';
import { isHeld, vehicleStatuses, type Vehicle, type VehicleStatus } from './vehicle';

/** What a person can pick. */
export const manualStatuses = vehicleStatuses.filter((status) => status !== 'in_use');

export const statusChoiceSchema = z.object({
  status: z.enum(vehicleStatuses, 'statusRequired'),
  note: note.optional(),
  /** Reports of the vehicle that this change resolves. */
  resolveReportIds: z.array(uuid).max(50, 'tooMany').optional(),
});
export type StatusChoice = z.infer<typeof statusChoiceSchema>;

export const setStatusSchema = statusChoiceSchema.extend({
  vehicleId: id,
  /** The status that the person was looking at. It tells a conflict from an ordinary next step. */
  seenStatus: z.enum(vehicleStatuses).optional(),
});
export type SetStatus = z.infer<typeof setStatusSchema>;

/** The rules that hold whatever the vehicle. */
function checkStatusChoice({ status, note }: StatusChoice): Refusal | undefined {
  if (status === 'in_use') return refuse('inUseByTelemetry');
  if (status === 'out_of_service' && !note?.trim()) return refuse('noteRequired');
  return undefined;
}

export interface StatusFacts {
  role: Role;
  inActiveCollectionBatch: boolean;
  /** The vehicle's high-severity reports that are not resolved. */
  seriousReportIds: readonly string[];
}

export function checkStatusChange(choice: StatusChoice, facts: StatusFacts): Refusal | undefined {
  const { status, resolveReportIds = [] } = choice;
  const refusal = checkStatusChoice(choice);
  if (refusal) return refusal;
  if (status === 'collected' && !facts.inActiveCollectionBatch && !canLead(facts)) {
    return refuse('notInCollectionBatch');
  }
  const leavesReportOpen = facts.seriousReportIds.some((open) => !resolveReportIds.includes(open));
  return !isHeld(status) && leavesReportOpen ? refuse('seriousReportOpen') : undefined;
}

/** What a person's choice makes of a vehicle. `available` hands it back to the battery rules. */
export function statusByHand(
  { batteryPct }: Pick<Vehicle, 'batteryPct'>,
  status: VehicleStatus,
  collectorId: string | null,
): Pick<Vehicle, 'status' | 'holderId'> {
  return {
    status: status === 'available' ? statusForBattery(status, batteryPct) : status,
    holderId: status === 'collected' ? collectorId : null,
  };
}

interface StaffChange {
  to: VehicleStatus;
  staffId: string | null;
  /** When the work was done. */
  at: string;
}

/** The last work done wins, not the last to arrive. Arrival settles a tie. */
export function losesTo(change: Pick<StaffChange, 'at'>, standing: Pick<StaffChange, 'at'>) {
  return Date.parse(change.at) < Date.parse(standing.at);
}

/** Whether a change that wins undoes a colleague's change that its author had not seen. */
export function overrules(
  change: StaffChange & { from: VehicleStatus; seenStatus?: VehicleStatus },
  standing: StaffChange & { receivedAt: string | null },
): boolean {
  const undoesIt = standing.to === change.from && standing.to !== change.to;
  const wasInTransit = Date.parse(standing.receivedAt ?? standing.at) > Date.parse(change.at);
  const sawAnother = change.seenStatus !== undefined && change.seenStatus !== standing.to;
  return standing.staffId !== change.staffId && undoesIt && (wasInTransit || sawAnother);
}
