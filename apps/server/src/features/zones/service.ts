import { at } from '@fleet/domain/at';
import { refuse } from '@fleet/domain/refusal';
import type { Zone } from '@fleet/domain/zone';
import { changedBounds } from '@fleet/domain/zone-change';
import { findCrossing } from '@fleet/domain/zone-crossing';
import type { NewZone, ZoneChange } from '@fleet/domain/zone-input';
import { sql } from 'kysely';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { seesUnit, unitInScope, type Reach } from '../../core/scope';
import type { Database } from '../../db/connect';
import { authorOf } from '../audit/record';
import { changeOrganisation } from '../units/change-organisation';
import { holdUnits } from '../units/queries';
import { overlapCheck } from './overlap-check';
import { addZones, changeZones, removeZone, zoneColumns } from './write-zones';

function selectZones(actor: Reach, db: Database) {
  return db.selectFrom('zones').select(zoneColumns).where(unitInScope(actor, 'unitId'));
}

export function listZones(actor: Reach, { db }: Pick<App, 'db'>): Promise<Zone[]> {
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

async function checkZoneScope(actor: Actor, tx: Database, after: NewZone, before?: Zone) {
  const units = await holdUnits(tx, [after.unitId]);
  if (!units.has(after.unitId) || !seesUnit(actor, after.unitId)) return refuse('notFound');
  if (after.geometry === before?.geometry) return undefined;
  const check = await overlapCheck(actor, tx, changedBounds(after.geometry, before?.geometry));
  return check(after, before);
}
