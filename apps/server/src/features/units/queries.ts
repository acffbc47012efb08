import { anyOf } from '../../db/any-of';
import type { Database } from '../../db/connect';

/** The units' names by id. A unit that is found cannot be deleted before the transaction ends. */
export async function holdUnits(tx: Database, ids: (string | null | undefined)[]) {
  const units = await tx
    .selectFrom('units')
    .select(['id', 'name'])
    .where('id', '=', anyOf(ids.filter((id) => typeof id === 'string')))
    .forKeyShare()
    .execute();
  return new Map<string | null | undefined, string>(units.map(({ id, name }) => [id, name]));
}
