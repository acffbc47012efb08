import type { ActionEnvelope } from '@fleet/domain/action';
import { distanceM, hasPosition } from '@fleet/domain/geo';
import { grouped } from '@fleet/domain/grouped';
import { refuse } from '@fleet/domain/refusal';
import type { Search, SoughtVehicle } from '@fleet/domain/search';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { announce } from '../../core/changes';
import { vehicleInScope } from '../../core/scope';
import type { Database } from '../../db/connect';
import { streetAddressAt } from '../geocoder/service';
import { performNotifying } from '../notifications/notifying';
import { lockActedOn, selectVehicles } from '../vehicles/queries';
import { closeOutdated, followSignal, markFound } from './close-searches';

const maxListedSearches = 2000;

export async function logSearch(actor: Actor, app: App, search: Search & ActionEnvelope) {
  const { vehicleId, found, position, shownAt } = search;
  const place = position ?? shownAt;
  const address = place && !found ? await streetAddressAt(app, place) : null;
  const now = app.clock.now();

  return performNotifying(actor, app, search, async (tx, at, notify) => {
    const vehicle = await lockActedOn(actor, tx, vehicleId, now);
    if (!vehicle) return refuse('notFound');
    if (found) {
      await markFound(tx, [vehicleId], at);
      return null;
    }

    // A search of a place that it has just left must not add up with this one.
    await followSignal(app, tx, vehicle, notify);
    const { unitId } = vehicle;
    const { lat: shownLat, lon: shownLon } = shownAt ?? vehicle;
    const hasTurnedUp = vehicle.status === 'collected' || (await isServedSince(tx, vehicleId, at));
    const closedAt = hasTurnedUp ? now : null;
    const where = { unitId, ...position, address, shownLat, shownLon };
    await tx
      .insertInto('failedSearches')
      .values({ vehicleId, staffId: actor.id, at, closedAt, ...where })
      .execute();
    await closeOutdated(tx, vehicleId, now);
    await announce(tx, { topic: 'searches', unitIds: [unitId], staffIds: [actor.id] });
    return null;
  });
}

async function isServedSince(tx: Database, vehicleId: string, at: Date): Promise<boolean> {
  const task = await tx
    .selectFrom('tasks')
    .select('id')
    .where((eb) => eb.and({ vehicleId, status: 'done' }))
    .where('closedAt', '>', at.toISOString())
    .executeTakeFirst();
  return task !== undefined;
}

/** The vehicles in scope that somebody has failed to find, the latest search first. */
export async function listSought(actor: Actor, { db }: App): Promise<SoughtVehicle[]> {
  const rows = await selectVehicles(db)
    .innerJoin('failedSearches as search', 'search.vehicleId', 'vehicles.id')
    .innerJoin('staff', 'staff.id', 'search.staffId')
    .clearSelect()
    .select(['search.id', 'search.vehicleId', 'qrCode', 'displayName as staffName'])
    .select(['search.at', 'search.lat', 'search.lon', 'search.address', 'shownLat', 'shownLon'])
    .select((eb) =>
      eb('vehicles.id', 'in', eb.selectFrom('missingVehicles').select('missingVehicles.vehicleId'))
        .$castTo<boolean>()
        .as('missing'),
    )
    .where('search.closedAt', 'is', null)
    .where(vehicleInScope(actor))
    .orderBy('search.at', 'desc')
    .limit(maxListedSearches)
    .execute();

  return Array.from(
    grouped(rows, ({ vehicleId }) => vehicleId),
    ([vehicleId, failures]) => {
      const [{ qrCode, missing }] = failures;
      const searches = failures.map(
        ({ id, staffName, at, address, lat, lon, shownLat, shownLon }) => {
          const stood = { lat, lon };
          const pin = { lat: shownLat, lon: shownLon };
          const fromPinM = hasPosition(stood) && hasPosition(pin) ? distanceM(stood, pin) : null;
          return { id, staffName, at, address, ...stood, fromPinM };
        },
      );
      return { vehicleId, qrCode, missing, searches };
    },
  );
}
