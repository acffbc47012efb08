import { stateAfterMove, type Move } from '@fleet/domain/custody';
import { refuse } from '@fleet/domain/refusal';
import type { ActionKind } from './action-kind';

export const moveVehicle: ActionKind<Move> = {
  async send(body, envelope, { api, fleet }) {
    const { vehicles, supersededBy } = await api.vehicles.move.mutate({ ...body, ...envelope() });
    fleet.refresh(vehicles);
    return supersededBy ? refuse('changeSuperseded', { name: supersededBy.staffName }) : undefined;
  },
  guess: (vehicle, move, staffId) => ({ ...vehicle, ...stateAfterMove(vehicle, move, staffId) }),
};
