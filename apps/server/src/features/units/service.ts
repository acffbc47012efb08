import type { Unit } from '@fleet/domain/unit';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { unitInScope } from '../../core/scope';

export function listUnits(actor: Actor, { db }: Pick<App, 'db'>): Promise<Unit[]> {
  return db
    .selectFrom('units')
    .select(['id', 'name', 'parentUnitId', 'timeZone'])
    .where(unitInScope(actor, 'id'))
    .orderBy('name')
    .execute();
}
