import { branchIds } from '@fleet/domain/unit-tree';
import type { Actor } from '../../core/actor';
import { seesUnit } from '../../core/scope';
import { anyOf } from '../../db/any-of';
import type { Database } from '../../db/connect';

type MaybeId = string | null | undefined;
export type UnitNames = ReadonlyMap<MaybeId, string>;

/** The units' names by id. A unit that is found cannot be deleted before the transaction ends. */
export async function holdUnits(tx: Database, ids: MaybeId[]): Promise<UnitNames> {
  const units = await tx
    .selectFrom('units')
    .select(['id', 'name'])
    .where('id', '=', anyOf(ids.filter((id) => typeof id === 'string')))
    .forKeyShare()
    .execute();
  return new Map(units.map(({ id, name }) => [id, name]));
}

export async function leadsUnit(actor: Actor, tx: Database, unitId: string): Promise<boolean> {
  const unit = await tx
    .selectFrom('units')
    .select('id')
    .where('id', '=', unitId)
    .executeTakeFirst();
  return unit !== undefined && seesUnit(actor, unitId);
}

/** A unit and its descendants. Given ids rather than a subquery, the planner knows how few rows match. */
export async function readBranchIds(db: Database, unitId: string): Promise<Set<string>> {
  return branchIds(await db.selectFrom('units').select(['id', 'parentUnitId']).execute(), unitId);
}
