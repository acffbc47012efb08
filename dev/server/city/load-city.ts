import { isRefusal } from '@fleet/domain/refusal';
import type { Unit } from '@fleet/domain/unit';
import { SettingsError } from '@fleet/server/config';
import type { Database } from '@fleet/server/db/connect';
import { audit, auditEvent } from '@fleet/server/features/audit/record';
import { registerVehicles } from '@fleet/server/features/registry/register-vehicles';
import { addUnit } from '@fleet/server/features/units/add-unit';
import { sql } from 'kysely';
import type { City } from './city';
import { people } from './people';

/**
 * Loads the organisation and the vehicles, unless the city is there already. The rest of a load
 * needs the running server and many transactions, so `dev_city` records whether it got to the end,
 * and a load that did not is done again from the start.
 */
export function beginLoading(db: Database, city: City): Promise<'begun' | 'loaded'> {
  return db.transaction().execute(async (tx) => {
    await sql`create table if not exists dev_city (loaded boolean not null)`.execute(tx);
    const [earlier] = (await sql<{ loaded: boolean }>`select loaded from dev_city`.execute(tx))
      .rows;
    if (earlier?.loaded) return 'loaded';

    if (earlier) {
      await sql`truncate dev_city, units, vehicles, telemetry_points, notifications cascade`.execute(
        tx,
      );
    } else {
      await refuseOthersFleet(tx);
    }
    await sql`insert into dev_city values (false)`.execute(tx);
    await loadOrganisation(tx, city);
    return 'begun';
  });
}

export async function finishLoading(db: Database): Promise<void> {
  await sql`analyze`.execute(db);
  await sql`update dev_city set loaded = true`.execute(db);
}

/** The simulator would overwrite the positions of vehicles that may be real. */
async function refuseOthersFleet(tx: Database): Promise<void> {
  const { rows } =
    await sql`select id from units union all select id from vehicles limit 1`.execute(tx);
  if (rows.length === 0) return;
  throw new SettingsError(
    'This database holds a fleet already. Set DATABASE_URL to another, or add --empty to use it as it is.',
  );
}

async function loadOrganisation(tx: Database, city: City): Promise<void> {
  const author = { staffId: null, at: new Date() };
  const top = await addUnit(tx, author, city);
  const unitsByName = new Map<string, Unit>();
  const unitNamed = (name: string) => unitsByName.get(name) ?? top;
  const idOf = (name: string) => unitNamed(name).id;
  for (const { name, parent } of city.units) {
    unitsByName.set(name, await addUnit(tx, author, { name }, unitNamed(parent)));
  }

  for (const { name, unit, geometry } of city.zones) {
    const zone = { name, unitId: idOf(unit), geometry: JSON.stringify(geometry) };
    await tx.insertInto('zones').values(zone).execute();
    await audit(tx, author, [auditEvent('zone', name, { after: { name, unit } })]);
  }

  for (const { units, ...person } of Object.values(people)) {
    const { id: staffId } = await tx
      .insertInto('staff')
      .values(person)
      .onConflict((conflict) => conflict.column('email').doUpdateSet(person))
      .returning('id')
      .executeTakeFirstOrThrow();
    const memberships = [...new Set(units.map(idOf))].map((unitId) => ({ staffId, unitId }));
    await tx.insertInto('staffUnits').values(memberships).execute();
  }

  const vehicles = city.vehicles.map((vehicle) => ({ ...vehicle, unitId: top.id }));
  for (const refusal of (await registerVehicles(tx, vehicles)).filter(isRefusal)) {
    console.warn(`A vehicle is left out. ${refusal.message}`);
  }
}
