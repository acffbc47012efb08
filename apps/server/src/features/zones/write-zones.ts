/** These check no scope and take any valid shape, so that an import can use them. */
import { at } from '@fleet/domain/at';
import type { Zone } from '@fleet/domain/zone';
import { isSameShape, sidesOf, type ZoneEdit } from '@fleet/domain/zone-change';
import type { NewZone } from '@fleet/domain/zone-input';
import { sql } from 'kysely';
import { announce } from '../../core/changes';
import type { Database } from '../../db/connect';
import { audit, auditEvent, type Author } from '../audit/record';
import { reassignVehicles } from '../telemetry/reassign-vehicles';
import { holdUnits } from '../units/queries';
import { zoneStamp, type ZoneReader } from './zone-reader';

export interface ZoneWriting {
  tx: Database;
  author: Author;
  zoneReader: ZoneReader;
}

export async function addZones(writing: ZoneWriting, zones: NewZone[]): Promise<Zone[]> {
  const createdBy = writing.author.staffId;
  const { rows } = await sql<{ id: string; stamp: string }>`
    with added as (
      insert into zones (name, unit_id, geometry, created_by)
      select *, ${createdBy}::bigint from json_to_recordset(${JSON.stringify(zones)})
        as zone (name text, "unitId" bigint, geometry json)
      returning id, ${zoneStamp} as stamp
    )
    select * from added order by id`.execute(writing.tx);
  const added = rows.map(({ id, stamp }, n): Zone => {
    const { name, unitId, geometry } = at(zones, n);
    writing.zoneReader.keep(stamp, geometry);
    return { id, name, unitId, geometry, createdBy };
  });
  const edits = added.map((after) => ({ after }));
  await followUp(writing, edits);
  return added;
}

export async function changeZones(
  writing: ZoneWriting,
  edits: { before: Zone; after: Zone }[],
): Promise<void> {
  const zones = edits.map(({ after }, n) => ({ ...after, n }));
  const { rows } = await sql<{ n: number; stamp: string }>`
    update zones set name = zone.name, unit_id = zone."unitId", geometry = zone.geometry
    from json_to_recordset(${JSON.stringify(zones)})
      as zone (n integer, id bigint, name text, "unitId" bigint, geometry json)
    where zones.id = zone.id
    returning n, ${zoneStamp} as stamp`.execute(writing.tx);
  for (const { n, stamp } of rows) writing.zoneReader.keep(stamp, at(zones, n).geometry);
  await followUp(writing, edits);
}

export async function removeZone(writing: ZoneWriting, before: Zone): Promise<void> {
  await writing.tx.deleteFrom('zones').where('id', '=', before.id).execute();
  await followUp(writing, [{ before }]);
}

async function followUp({ tx, author, zoneReader }: ZoneWriting, edits: ZoneEdit[]) {
  if (!edits.length) return;
  const unitIds = edits.flatMap(sidesOf).map(({ unitId }) => unitId);
  await reassignVehicles(tx, edits, zoneReader);
  await announce(tx, { topic: 'zones', unitIds });

  const unitNames = await holdUnits(tx, unitIds);
  const facts = (zone?: Zone) => zone && { name: zone.name, unit: unitNames.get(zone.unitId) };
  const events = edits.map((edit) => {
    const { before, after } = edit;
    const { name } = edit.after ?? edit.before;
    const event = auditEvent('zone', name, { before: facts(before), after: facts(after) });
    if (before && after && !isSameShape(before.geometry, after.geometry)) {
      event.changes.push({ field: 'shape', from: null, to: null });
    }
    return event;
  });
  await audit(tx, author, events);
}
