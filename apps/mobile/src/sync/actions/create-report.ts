import { statusAfterReport, type CreateReport } from '@fleet/domain/report';
import { z } from 'zod';
import { storeNewReport } from '../report-cache';
import type { ActionContext, ActionKind } from './action-kind';

export const createReport: ActionKind<CreateReport> = {
  async send(body, envelope, context) {
    const { api, fleet } = context;
    const { missing } = await api.reports.reservePhotos.mutate({ photoIds: body.photoIds });
    const lost: string[] = [];
    for (const id of missing) {
      const jpeg = await context.ports.photoFiles.read(context.session.me.id, id);
      if (jpeg) await upload(context, id, jpeg);
      else lost.push(id);
    }
    // A fault is worth reporting with the photos that are left. With none, the server refuses it.
    const left = body.photoIds.filter((id) => !lost.includes(id));
    const photoIds = left.length > 0 ? left : body.photoIds;

    const { report, vehicles } = await api.reports.create.mutate({
      ...body,
      photoIds,
      ...envelope(),
    });
    fleet.refresh(vehicles);
    if (report) storeNewReport(context, report);
    return undefined;
  },

  guess: (vehicle, { severity }) => ({
    ...vehicle,
    status: statusAfterReport(vehicle.status, severity),
  }),

  async discard({ photoIds }, { ports, session }) {
    for (const id of photoIds) await ports.photoFiles.remove(session.me.id, id);
  },
};

async function upload({ request }: ActionContext, id: string, jpeg: Uint8Array<ArrayBuffer>) {
  const headers = { 'content-type': 'image/jpeg' };
  const response = await request(`/photos/${id}`, { method: 'PUT', headers, body: jpeg });
  // Throws for a hotspot's answer.
  z.object({ id: z.literal(id) }).parse(await response.json());
}
