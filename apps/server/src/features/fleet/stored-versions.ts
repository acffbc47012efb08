import type { Database } from '../../db/connect';

const pageSize = 2000;

/** The version of every vehicle, retired ones too, in pages that never hold up the event loop. */
export async function* storedVersions(db: Database) {
  let lastId = '0';
  for (;;) {
    const page = await db
      .selectFrom('vehicles')
      .innerJoin('vehicleStates', 'vehicleId', 'id')
      .select(['id', 'version', 'retiredAt'])
      .where('id', '>', lastId)
      .where('vehicleId', '>', lastId)
      .orderBy('id')
      .limit(pageSize)
      .execute();
    yield page;
    const last = page[pageSize - 1];
    if (!last) return;
    lastId = last.id;
  }
}
