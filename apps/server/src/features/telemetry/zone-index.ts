import type { Locate } from '@fleet/domain/telemetry-fold';
import { zoneLocator } from '@fleet/domain/zone-locator';
import { sql } from 'kysely';
import type { Database } from '../../db/connect';
import type { ZoneReader } from '../zones/zone-reader';

/** This server's copy of the zones. It needs no notice, so a lost one cannot leave it old. */
export class ZoneIndex {
  private copy?: { revision: number; locate: Locate };

  constructor(private readonly reader: ZoneReader) {}

  /** The zones as they are now. No server can edit them until the transaction ends. */
  async hold(tx: Database): Promise<Locate> {
    const { revision } = await tx
      .selectNoFrom(sql<number>`hold_zones()`.as('revision'))
      .executeTakeFirstOrThrow();
    if (this.copy?.revision !== revision) {
      this.copy = { revision, locate: zoneLocator(await this.reader.all(tx)) };
    }
    return this.copy.locate;
  }
}
