import { refuse } from '@fleet/domain/refusal';
import { statusByHand, type SetStatus } from '@fleet/domain/status-change';
import { storeResolved } from '../report-cache';
import type { ActionKind } from './action-kind';

export const setStatus: ActionKind<SetStatus> = {
  async send(body, envelope, context) {
    const { vehicles, supersededBy } = await context.api.vehicles.setStatus.mutate({
      ...body,
      ...envelope(),
    });
    context.fleet.refresh(vehicles);
    if (body.resolveReportIds?.length)
      storeResolved(context, body.vehicleId, body.resolveReportIds);

    const lostToAnother = supersededBy && supersededBy.status !== body.status;
    return lostToAnother ? refuse('changeSuperseded', { name: supersededBy.staffName }) : undefined;
  },

  guess: (vehicle, { status }, staffId) => ({
    ...vehicle,
    ...statusByHand(vehicle, status, staffId),
  }),
};
