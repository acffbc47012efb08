import { at } from '@fleet/domain/at';
import { hasPosition } from '@fleet/domain/geo';
import { refuse } from '@fleet/domain/refusal';
import type { Zone } from '@fleet/domain/zone';
import { zoneBounds } from '@fleet/domain/zone-bounds';
import { findCrossing } from '@fleet/domain/zone-crossing';
import type { NewZone, ZoneChange } from '@fleet/domain/zone-input';
import { zoneLocator } from '@fleet/domain/zone-locator';
import { encroaches } from '@fleet/domain/zone-overlap';
import { sql } from 'kysely';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { seesUnit, unitInScope } from '../../core/scope';
import type { Database } from '../../db/connect';
import { authorOf } from '../audit/record';
import { changeOrganisation } from '../units/change-organisation';
import { holdUnits } from '../units/queries';
import { selectVehicles } from '../vehicles/queries';
import { addZones, changeZones, removeZone, zoneColumns } from './write-zones';

function selectZones(actor: Actor, db: Database) {
  return db.selectFrom('zones').select(zoneColumns).where(unitInScope(actor, 'unitId'));
}

export function listZones(actor: Actor, { db }: Pick<App, 'db'>): Promise<Zone[]> {
  return selectZones(actor, db).orderBy('id').execute();
}

/** Changes whenever the person's list would. `xmin` is the transaction that last wrote a row. */
export async function stampZones(actor: Actor, { db }: Pick<App, 'db'>): Promise<string> {
  const { stamp } = await selectZones(actor, db)
    .clearSelect()
    .select(
      sql<string>`md5(coalesce(string_agg(id || ':' || xmin, ',' order by id), ''))`.as('stamp'),
    )
    .executeTakeFirstOrThrow();
  return stamp;
}

export function createZone(actor: Actor, app: App, zone: NewZone) {
  return changeOrganisation(app.db, async (tx) => {
    if (findCrossing(zone.geometry)) return refuse('zoneCrossesItself');
    const refusal = await checkZoneScope(actor, tx, zone);
    return refusal ?? at(await addZones(tx, authorOf(actor, app), [zone]), 0);
  });
}

export function updateZone(actor: Actor, app: App, change: ZoneChange) {
  return changeOrganisation(app.db, async (tx) => {
    const before = await selectZones(actor, tx).where('id', '=', change.id).executeTakeFirst();
    if (!before) return refuse('notFound');
    const after = { ...before, ...change };
    if (findCrossing(after.geometry, before.geometry)) return refuse('zoneCrossesItself');
    const refusal = await checkZoneScope(actor, tx, after, before);
    if (refusal) return refusal;

    await changeZones(tx, authorOf(actor, app), [{ before, after }]);
    return after;
  });
}

export function deleteZone(actor: Actor, app: App, { id }: { id: string }) {
  return changeOrganisation(app.db, async (tx) => {
    const zone = await selectZones(actor, tx).where('id', '=', id).executeTakeFirst();
    return zone ? removeZone(tx, authorOf(actor, app), zone) : refuse('notFound');
  });
}

/** A zone laid over one outside the actor's scope would take that unit's vehicles. */
export async function checkZoneScope(actor: Actor, tx: Database, after: NewZone, before?: Zone) {
  const units = await holdUnits(tx, [after.unitId]);
  if (!units.has(after.unitId) || !seesUnit(actor, after.unitId)) return refuse('notFound');
  if (after.geometry === before?.geometry) return undefined;

  const others = await tx
    .selectFrom('zones')
    .select('geometry')
    .where((eb) => eb.not(unitInScope(actor, 'unitId')))
    .execute();
  const takesGround = others.some(({ geometry }) =>
    encroaches(geometry, after.geometry, before?.geometry),
  );
  return takesGround || (await coversOthersVehicle(actor, tx, after, before))
    ? refuse('zoneOverlapsOthers')
    : undefined;
}

/** An overlap may be too small to count as one, and still hold the point where a vehicle stands. */
async function coversOthersVehicle(actor: Actor, tx: Database, after: NewZone, before?: Zone) {
  const [west, south, east, north] = zoneBounds([after]) ?? [0, 0, 0, 0];
  const vehicles = await selectVehicles(tx)
    .clearSelect()
    .select(['lat', 'lon'])
    .where('zoneId', 'is not', null)
    .where((eb) => eb.not(unitInScope(actor, 'unitId')))
    .where((eb) => eb.between('lon', west, east).and(eb.between('lat', south, north)))
    .execute();
  const inAfter = zoneLocator([{ ...after, id: '' }]);
  const inBefore = zoneLocator(before ? [before] : []);
  return vehicles.filter(hasPosition).some((vehicle) => inAfter(vehicle) && !inBefore(vehicle));
}
