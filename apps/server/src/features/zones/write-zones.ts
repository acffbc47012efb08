/** These check no scope and take any valid shape, so that an import can use them. */
import type { Zone } from '@fleet/domain/zone';
import { sidesOf, type ZoneEdit } from '@fleet/domain/zone-change';
import type { NewZone } from '@fleet/domain/zone-input';
import { sql } from 'kysely';
import { announce } from '../../core/changes';
import type { Database } from '../../db/connect';
import { audit, auditEvent, type Author } from '../audit/record';
import { reassignVehicles } from '../telemetry/reassign-vehicles';
import { holdUnits } from '../units/queries';

export const zoneColumns = ['id', 'name', 'unitId', 'geometry', 'createdBy'] as const;

export async function addZones(tx: Database, author: Author, zones: NewZone[]): Promise<Zone[]> {
  const added = await tx
    .insertInto('zones')
    .columns(['name', 'unitId', 'geometry', 'createdBy'])
    .expression(
      sql`select *, ${author.staffId}::bigint from json_to_recordset(${JSON.stringify(zones)})
        as zone (name text, "unitId" bigint, geometry json)`,
    )
    .returning(zoneColumns)
    .execute();
  const edits = added.map((after) => ({ after }));
  await followUp(tx, author, edits);
  return added;
}

export async function changeZones(
  tx: Database,
  author: Author,
  edits: { before: Zone; after: Zone }[],
): Promise<void> {
  await sql`
    update zones set name = zone.name, unit_id = zone."unitId", geometry = zone.geometry
    from json_to_recordset(${JSON.stringify(edits.map(({ after }) => after))})
      as zone (id bigint, name text, "unitId" bigint, geometry json)
    where zones.id = zone.id
  `.execute(tx);
  await followUp(tx, author, edits);
}

export async function removeZone(tx: Database, author: Author, before: Zone): Promise<void> {
  await tx.deleteFrom('zones').where('id', '=', before.id).execute();
  await followUp(tx, author, [{ before }]);
}

async function followUp(tx: Database, author: Author, edits: ZoneEdit[]): Promise<void> {
  if (!edits.length) return;
  const unitIds = edits.flatMap(sidesOf).map(({ unitId }) => unitId);
  await reassignVehicles(tx, edits);
  await announce(tx, { topic: 'zones', unitIds });

  const unitNames = await holdUnits(tx, unitIds);
  const facts = (zone?: Zone) => zone && { name: zone.name, unit: unitNames.get(zone.unitId) };
  const events = edits.map((edit) => {
    const { before, after } = edit;
    const { name } = edit.after ?? edit.before;
    const event = auditEvent('zone', name, { before: facts(before), after: facts(after) });
    if (before && after && JSON.stringify(before.geometry) !== JSON.stringify(after.geometry)) {
      event.changes.push({ field: 'shape', from: null, to: null });
    }
    return event;
  });
  await audit(tx, author, events);
}
