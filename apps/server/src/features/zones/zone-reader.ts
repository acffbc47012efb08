import type { Zone, ZoneGeometry } from '@fleet/domain/zone';
import { sql } from 'kysely';
import type { Database } from '../../db/connect';

/** Names one state of one zone. `xmin` is the transaction that last wrote a row. */
export const zoneStamp = sql<string>`zones.id || ':' || zones.xmin`;

/**
 * Reads the zones, and keeps their shapes, which can be megabytes. The database says each time
 * which of those still hold, so no notice is needed and an answer is never old.
 */
export class ZoneReader {
  private shapes = new Map<string, ZoneGeometry>();

  /** In order of id, with no scope applied. */
  async all(db: Database): Promise<Zone[]> {
    const known = this.shapes;
    const unlessKnown = sql<ZoneGeometry>`
      case when ${zoneStamp} <> all(${[...known.keys()]}) then geometry end`;
    const rows = await db
      .selectFrom('zones')
      .select(['id', 'name', 'unitId', unlessKnown.as('geometry'), 'createdBy'])
      .select(zoneStamp.as('stamp'))
      .orderBy('id')
      .execute();

    this.shapes = new Map();
    return rows.map(({ stamp, ...zone }) => {
      zone.geometry = known.get(stamp) ?? zone.geometry;
      this.keep(stamp, zone.geometry);
      return zone;
    });
  }

  /** For a shape that has just been written, to save reading it back. */
  keep(stamp: string, geometry: ZoneGeometry): void {
    this.shapes.set(stamp, geometry);
  }
}
