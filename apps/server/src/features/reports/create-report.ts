import type { ActionEnvelope } from '@fleet/domain/action';
import { hasPosition } from '@fleet/domain/geo';
import { refuse } from '@fleet/domain/refusal';
import type { CreateReport } from '@fleet/domain/report';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { performOnce } from '../../core/receipts';
import { streetAddressAt } from '../geocoder/service';
import { attachPhotos } from '../photos/service';
import { timesDone } from '../status/facts';
import { holdForReport } from '../status/hold-for-report';
import { lockActedOn, toVehicle } from '../vehicles/queries';
import { selectReports } from './queries';
import { announceReports } from './steps';

export async function createReport(actor: Actor, app: App, input: CreateReport & ActionEnvelope) {
  const { actionId: id, vehicleId, category, severity, description, photoIds } = input;
  const place = await placeOf(app, input);

  return performOnce(actor, app, input, async (tx, doneAt) => {
    const row = await lockActedOn(actor, tx, vehicleId, app.clock.now());
    if (!row) return refuse('notFound');

    const timeDone = await timesDone(actor, tx, [vehicleId], doneAt);
    const createdAt = timeDone(vehicleId);
    const author = { staffId: actor.id, sessionId: actor.sessionId };
    await tx
      .insertInto('reports')
      .values({ id, vehicleId, category, severity, description, createdAt, ...author, ...place })
      .execute();
    const refusal = await attachPhotos(actor, tx, id, photoIds);
    if (refusal) return refusal;

    const vehicle = await holdForReport(actor, tx, toVehicle(row), { severity, at: createdAt });
    await announceReports(tx, vehicle);
    // Late work is accepted from someone who no longer sees the vehicle, and tells them nothing.
    const report = await selectReports(actor, tx).where('reports.id', '=', id).executeTakeFirst();
    return { id, report: report ?? null, vehicles: report ? [vehicle] : [] };
  });
}

/** Where the person stood, or else where the vehicle is, with the nearest address. */
async function placeOf(app: App, { vehicleId, lat = null, lon = null }: CreateReport) {
  const given = { lat, lon };
  const position = hasPosition(given)
    ? given
    : await app.db
        .selectFrom('vehicleStates')
        .select(['lat', 'lon'])
        .where('vehicleId', '=', vehicleId)
        .executeTakeFirst();
  if (!position || !hasPosition(position)) return undefined;
  return { ...position, address: await streetAddressAt(app, position) };
}
