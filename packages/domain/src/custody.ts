/** Who has a collected vehicle. With no holder, it stands at a depot. */
import { z } from 'zod';
import { id } from './fields';
import { refuse, type Refusal } from './refusal';
import { canLead, type Staff } from './staff';
import { statusByHand } from './status-change';
import type { Vehicle } from './vehicle';

export const moveSchema = z.object({
  vehicleId: id,
  to: z.enum(['depot', 'street', 'van']),
  /** Whose van, if not the sender's own. */
  receiverId: id.optional(),
});
export type Move = z.infer<typeof moveSchema>;
export type Destination = Move['to'];

/** What one person still holds. */
export interface VanLoad {
  holderId: string;
  holderName: string;
  onDuty: boolean;
  /** When the first of the vehicles came aboard. */
  since: string | null;
  vehicles: Pick<Vehicle, 'id' | 'qrCode'>[];
}

/** Whoever scans a vehicle has it in their hands. Giving away a colleague's takes a lead. */
export function checkMove(
  vehicle: Pick<Vehicle, 'qrCode' | 'status' | 'holderId'>,
  { to, receiverId }: Omit<Move, 'vehicleId'>,
  by: Pick<Staff, 'id' | 'role'>,
): Refusal | undefined {
  const code = vehicle.qrCode;
  if (vehicle.status !== 'collected') return refuse('notCollected', { code });
  const givesAway = to === 'van' && (receiverId ?? by.id) !== by.id;
  const mayGive = vehicle.holderId === by.id || canLead(by);
  return givesAway && !mayGive ? refuse('notInYourVan', { code }) : undefined;
}

export function stateAfterMove(
  vehicle: Pick<Vehicle, 'batteryPct'>,
  { to, receiverId }: Omit<Move, 'vehicleId'>,
  staffId: string,
): Pick<Vehicle, 'status' | 'holderId'> {
  if (to === 'street') return statusByHand(vehicle, 'available', staffId);
  return { status: 'collected', holderId: to === 'van' ? (receiverId ?? staffId) : null };
}
