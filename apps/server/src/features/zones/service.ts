import { at } from '@fleet/domain/at';
import { refuse } from '@fleet/domain/refusal';
import type { Zone } from '@fleet/domain/zone';
import { changedBounds } from '@fleet/domain/zone-change';
import { findCrossing } from '@fleet/domain/zone-crossing';
import type { NewZone, ZoneChange } from '@fleet/domain/zone-input';
import { sql } from 'kysely';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { seesUnit, unitInScope, type Reach } from '../../core/scope';
import type { Database } from '../../db/connect';
import { authorOf } from '../audit/record';
import { changeOrganisation } from '../units/change-organisation';
import { holdUnits } from '../units/queries';
import { overlapCheck } from './overlap-check';
import { addZones, changeZones, removeZone, type ZoneWriting } from './write-zones';
import { zoneStamp } from './zone-reader';

export const zonesInScope = (reach: Reach, zones: Zone[]) =>
  zones.filter(({ unitId }) => seesUnit(reach, unitId));

export async function listZones(actor: Actor, { db, zoneReader }: App): Promise<Zone[]> {
  return zonesInScope(actor, await zoneReader.all(db));
}

/** Changes whenever the person's list would. */
export async function stampZones(actor: Actor, { db }: App): Promise<string> {
  const { stamp } = await db
    .selectFrom('zones')
    .select(sql<string>`md5(coalesce(string_agg(${zoneStamp}, ',' order by id), ''))`.as('stamp'))
    .where(unitInScope(actor, 'unitId'))
    .executeTakeFirstOrThrow();
  return stamp;
}

export function createZone(actor: Actor, app: App, zone: NewZone) {
  return writeZones(actor, app, async (writing, zones) => {
    const refusal = await checkZone(actor, writing.tx, zones, zone);
    return refusal ?? at(await addZones(writing, [zone]), 0);
  });
}

export function updateZone(actor: Actor, app: App, change: ZoneChange) {
  return writeZones(actor, app, async (writing, zones) => {
    const before = zonesInScope(actor, zones).find(({ id }) => id === change.id);
    if (!before) return refuse('notFound');
    const after = { ...before, ...change };
    const refusal = await checkZone(actor, writing.tx, zones, after, before);
    if (refusal) return refusal;

    await changeZones(writing, [{ before, after }]);
    return after;
  });
}

export function deleteZone(actor: Actor, app: App, { id }: { id: string }) {
  return writeZones(actor, app, async (writing, zones) => {
    const zone = zonesInScope(actor, zones).find((each) => each.id === id);
    return zone ? removeZone(writing, zone) : refuse('notFound');
  });
}

/** The work gets every zone, and nobody else can change one until it ends. */
function writeZones<Result>(
  actor: Actor,
  app: App,
  work: (writing: ZoneWriting, zones: Zone[]) => Promise<Result>,
) {
  const { db, zoneReader } = app;
  return changeOrganisation(db, async (tx) =>
    work({ tx, zoneReader, author: authorOf(actor, app) }, await zoneReader.all(tx)),
  );
}

async function checkZone(actor: Actor, tx: Database, zones: Zone[], after: NewZone, before?: Zone) {
  if (findCrossing(after.geometry, before?.geometry)) return refuse('zoneCrossesItself');
  const units = await holdUnits(tx, [after.unitId]);
  if (!units.has(after.unitId) || !seesUnit(actor, after.unitId)) return refuse('notFound');
  if (after.geometry === before?.geometry) return undefined;
  const changed = changedBounds(after.geometry, before?.geometry);
  return (await overlapCheck(actor, tx, zones, changed))(after, before);
}
