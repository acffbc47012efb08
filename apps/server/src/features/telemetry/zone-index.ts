import type { Zone } from '@fleet/domain/zone';
import { zoneLocator, type ZoneLocator } from '@fleet/domain/zone-locator';
import { sql } from 'kysely';
import type { Database } from '../../db/connect';

type Locator = ZoneLocator<Pick<Zone, 'id' | 'unitId'>>;

export async function loadZoneLocator(db: Database): Promise<Locator> {
  return zoneLocator(await db.selectFrom('zones').select(['id', 'unitId', 'geometry']).execute());
}

/** This server's copy of the zones. It needs no notice, so a lost one cannot leave it old. */
export class ZoneIndex {
  private copy?: { revision: number; locate: Locator };

  /** The zones as they are now. No server can edit them until the transaction ends. */
  async hold(tx: Database): Promise<Locator> {
    const { revision } = await tx
      .selectNoFrom(sql<number>`hold_zones()`.as('revision'))
      .executeTakeFirstOrThrow();
    if (this.copy?.revision !== revision) {
      this.copy = { revision, locate: await loadZoneLocator(tx) };
    }
    return this.copy.locate;
  }
}
