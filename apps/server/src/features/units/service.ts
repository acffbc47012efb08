import { refuse } from '@fleet/domain/refusal';
import type { Unit } from '@fleet/domain/unit';
import type { NewUnit, UnitChange } from '@fleet/domain/unit-input';
import { branchIds } from '@fleet/domain/unit-tree';
import { sql } from 'kysely';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { announce } from '../../core/changes';
import { seesUnit, unitInScope, type Reach } from '../../core/scope';
import { recordReach } from '../../core/scope-exits';
import type { Database } from '../../db/connect';
import { unlessViolated } from '../../db/violations';
import { audit, auditEvent, authorOf } from '../audit/record';
import { selectVehicles } from '../vehicles/queries';
import { addUnit, unitFacts } from './add-unit';
import { announceScopeChange, changeOrganisation } from './change-organisation';

export function listUnits(actor: Reach, { db }: Pick<App, 'db'>): Promise<Unit[]> {
  return db
    .selectFrom('units')
    .select(['id', 'name', 'parentUnitId', 'timeZone'])
    .where(unitInScope(actor, 'id'))
    .orderBy('name')
    .execute();
}

async function unitsById(actor: Actor, tx: Database) {
  const units = await listUnits(actor, { db: tx });
  return new Map<string | null, Unit>(units.map((unit) => [unit.id, unit]));
}

export function createUnit(actor: Actor, app: App, { parentUnitId = null, ...fields }: NewUnit) {
  return changeOrganisation(app.db, async (tx) => {
    const parent = (await unitsById(actor, tx)).get(parentUnitId);
    if (parentUnitId && !parent) return refuse('notFound');
    if (!seesUnit(actor, parentUnitId)) return refuse('parentUnitRequired');
    if (await isUnknownTimeZone(tx, fields.timeZone)) return refuse('invalidTimeZone');
    return addUnit(tx, authorOf(actor, app), fields, parent);
  });
}

export function updateUnit(actor: Actor, app: App, change: UnitChange) {
  return changeOrganisation(app.db, async (tx) => {
    const units = await unitsById(actor, tx);
    const before = units.get(change.id);
    if (!before) return refuse('notFound');

    if (await isUnknownTimeZone(tx, change.timeZone)) return refuse('invalidTimeZone');
    const after = { ...before, ...change };
    const { id, name, parentUnitId, timeZone } = after;
    if (parentUnitId !== before.parentUnitId) {
      const refusal = checkMove(actor, [...units.values()], before, parentUnitId);
      if (refusal) return refusal;
      await recordReach(tx, { unitId: id });
      await announceScopeChange(tx);
    }

    await tx
      .updateTable('units')
      .set({ name, parentUnitId, timeZone })
      .where('id', '=', id)
      .execute();
    const facts = (unit: Unit) => unitFacts(unit, units.get(unit.parentUnitId));
    await audit(tx, authorOf(actor, app), [
      auditEvent('unit', name, { before: facts(before), after: facts(after) }),
    ]);
    await announce(tx, { topic: 'units' });
    return after;
  });
}

/** JavaScript knows names that PostgreSQL does not, and one of those would stop everyone's Stats. */
async function isUnknownTimeZone(tx: Database, timeZone: string | undefined): Promise<boolean> {
  if (timeZone === undefined) return false;
  const known = sql`select from pg_timezone_names where lower(name) = lower(${timeZone})`;
  return (await known.execute(tx)).rows.length === 0;
}

/** A lead needs both parents in scope, or the move would take the unit from someone above them. */
function checkMove(actor: Actor, units: Unit[], unit: Unit, parentId: string | null) {
  if (parentId && !units.some(({ id }) => id === parentId)) return refuse('notFound');
  if (parentId && branchIds(units, unit.id).has(parentId)) return refuse('unitCycle');
  const mayMove = seesUnit(actor, unit.parentUnitId) && seesUnit(actor, parentId);
  return mayMove ? undefined : refuse('adminsOnly');
}

export function deleteUnit(actor: Actor, app: App, { id }: { id: string }) {
  return changeOrganisation(app.db, async (tx) => {
    const units = await unitsById(actor, tx);
    const unit = units.get(id);
    if (!unit) return refuse('notFound');
    if (!seesUnit(actor, unit.parentUnitId)) return refuse('adminsOnly');
    if (await isInUse(tx, id)) return refuse('unitInUse');

    const deleted = await unlessViolated(tx.deleteFrom('units').where('id', '=', id).execute());
    if (!deleted) return refuse('unitHasHistory');
    await audit(tx, authorOf(actor, app), [
      auditEvent('unit', unit.name, { before: unitFacts(unit, units.get(unit.parentUnitId)) }),
    ]);
    await announceScopeChange(tx);
    return undefined;
  });
}

async function isInUse(tx: Database, id: string) {
  const { inUse } = await tx
    .selectNoFrom((eb) =>
      eb
        .or([
          eb.exists(tx.selectFrom('units').select('id').where('parentUnitId', '=', id)),
          eb.exists(tx.selectFrom('zones').select('id').where('unitId', '=', id)),
          eb.exists(selectVehicles(tx).where('vehicleStates.unitId', '=', id)),
        ])
        .as('inUse'),
    )
    .executeTakeFirstOrThrow();
  return inUse;
}
