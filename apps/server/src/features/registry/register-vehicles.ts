import { refuse, type Refusal } from '@fleet/domain/refusal';
import type { Registration } from '@fleet/domain/registration';
import { sql } from 'kysely';
import { anyOf } from '../../db/any-of';
import type { Database } from '../../db/connect';
import { announceVehicles } from '../vehicles/queries';

export type Registered = Registration & { id: string; unitId: string | null };
type Identity = Pick<Registration, 'qrCode' | 'iotDeviceId'>;

/**
 * Registers any number of vehicles in a few statements, and gives one outcome for each row, in
 * order. A row whose code or device is taken, by an earlier row too, is refused alone.
 */
export async function registerVehicles(
  tx: Database,
  registrations: Registration[],
): Promise<(Registered | Refusal)[]> {
  const rows = registrations.map((row) => ({
    ...row,
    qrCode: row.qrCode.toUpperCase(),
    unitId: row.unitId ?? null,
  }));
  const column = (field: keyof Registration) => sql`${rows.map((row) => row[field])}::text[]`;

  await addModels(tx, rows);
  const inserted = await tx
    .insertInto('vehicles')
    .columns(['qrCode', 'iotDeviceId', 'type', 'model'])
    .expression(
      sql`select * from unnest(
        ${column('qrCode')}, ${column('iotDeviceId')}, ${column('type')}, ${column('model')}
      )`,
    )
    .onConflict((conflict) => conflict.doNothing())
    .returning(['id', 'qrCode', 'iotDeviceId'])
    .execute();

  const unclaimed = new Map(inserted.map((vehicle) => [vehicle.qrCode, vehicle]));
  const made = rows.map(({ qrCode, iotDeviceId, type, model, unitId }) => {
    const vehicle = unclaimed.get(qrCode);
    if (vehicle?.iotDeviceId !== iotDeviceId) return undefined;
    unclaimed.delete(qrCode);
    return { id: vehicle.id, qrCode, iotDeviceId, type, model, unitId };
  });

  const registered = made.filter((vehicle) => vehicle !== undefined);
  await sql`
    insert into vehicle_states (vehicle_id, unit_id)
    select * from unnest(
      ${registered.map(({ id }) => id)}::bigint[], ${registered.map(({ unitId }) => unitId)}::bigint[]
    )
  `.execute(tx);
  await announceVehicles(tx, registered);

  const turnedAway = rows.filter((_, index) => !made[index]);
  const whyTaken = await explainTaken(tx, turnedAway);
  return rows.map((row, index) => made[index] ?? whyTaken(row));
}

export async function addModels(tx: Database, vehicles: { model: string }[]): Promise<void> {
  const names = [...new Set(vehicles.map(({ model }) => model))].sort();
  await sql`
    insert into vehicle_models (name) select unnest(${names}::text[]) on conflict do nothing
  `.execute(tx);
}

/** For rows that the unique indexes turned away: names the vehicle that stands in each one's way. */
async function explainTaken(tx: Database, rows: Identity[]) {
  const holders = await tx
    .selectFrom('vehicles')
    .select(['qrCode', 'iotDeviceId'])
    .where('iotDeviceId', '=', anyOf(rows.map(({ iotDeviceId }) => iotDeviceId)))
    .where('retiredAt', 'is', null)
    .execute();
  const codeOfDevice = new Map(holders.map(({ qrCode, iotDeviceId }) => [iotDeviceId, qrCode]));

  return ({ qrCode, iotDeviceId }: Identity) => {
    const code = codeOfDevice.get(iotDeviceId);
    if (code === undefined) return refuse('codeTaken', { code: qrCode });
    return refuse(code === qrCode ? 'alreadyRegistered' : 'deviceTaken', { code });
  };
}
