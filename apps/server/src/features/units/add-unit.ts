import type { Unit } from '@fleet/domain/unit';
import type { NewUnit } from '@fleet/domain/unit-input';
import { announce } from '../../core/changes';
import type { Database } from '../../db/connect';
import { audit, auditEvent, type Author } from '../audit/record';

export function unitFacts({ name, timeZone }: Unit, parent: Unit | undefined) {
  return { name, parentUnit: parent?.name, timeZone };
}

/** Checks no scope, so that an import can use it. */
export async function addUnit(
  tx: Database,
  author: Author,
  { name, timeZone }: Omit<NewUnit, 'parentUnitId'>,
  parent?: Unit,
): Promise<Unit> {
  const unit = await tx
    .insertInto('units')
    .values({ name, parentUnitId: parent?.id, timeZone: timeZone ?? parent?.timeZone })
    .returning(['id', 'name', 'parentUnitId', 'timeZone'])
    .executeTakeFirstOrThrow();
  await audit(tx, author, [auditEvent('unit', name, { after: unitFacts(unit, parent) })]);
  await announce(tx, { topic: 'units' });
  return unit;
}
