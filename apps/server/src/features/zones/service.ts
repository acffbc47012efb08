import type { Zone } from '@fleet/domain/zone';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { unitInScope } from '../../core/scope';

export function listZones(actor: Actor, { db }: Pick<App, 'db'>): Promise<Zone[]> {
  return db
    .selectFrom('zones')
    .select(['id', 'name', 'unitId', 'geometry', 'createdBy'])
    .where(unitInScope(actor, 'unitId'))
    .orderBy('id')
    .execute();
}
