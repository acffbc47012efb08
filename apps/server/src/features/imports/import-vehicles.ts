import { maxImportRows, type ImportReport } from '@fleet/domain/files';
import { inPartsOf } from '@fleet/domain/grouped';
import { isRefusal, refuse, type Refusal } from '@fleet/domain/refusal';
import { registrationSchema, type Registration } from '@fleet/domain/registration';
import { readSticker } from '@fleet/domain/sticker';
import { z } from 'zod';
import { anyOf } from '../../db/any-of';
import type { Database } from '../../db/connect';
import { audit, auditEvent, type Author } from '../audit/record';
import { registerVehicles } from '../registry/register-vehicles';
import { vehicleFacts } from '../registry/service';
import { holdUnits } from '../units/queries';
import { mapInTurns } from '../../core/in-turns';
import { inDestination, type Destination, type ImportJob } from './job';
import { choice, identifier } from './readers/cells';
import type { Numbered } from './readers/reading';
import { readSheet, type SheetKind } from './readers/sheet';
import { oneLine } from './readers/text';
import { reportOf, type Verdict } from './report';

type VehicleRow = Registration & { unit: string };
type Plan = Verdict & { vehicle?: Registration };

/** A larger statement would keep this server from telemetry while it is put together. */
const vehiclesPerStatement = 5000;

function vehicleSheet(qrPatterns: readonly string[]): SheetKind<VehicleRow> {
  const { qrCode, iotDeviceId, model } = registrationSchema.shape;
  return {
    limit: maxImportRows.vehicles,
    rules: [
      { field: 'qrCode', aliases: ['code', 'qr', 'vehiclecode'] },
      { field: 'iotDeviceId', aliases: ['deviceid', 'device', 'iotdevice', 'iotid', 'imei'] },
      { field: 'type', aliases: ['vehicletype', 'formfactor'] },
      { field: 'model', aliases: ['vehiclemodel', 'modelname'] },
      { field: 'unit', aliases: ['unitid', 'unitname', 'homeunit'], isOptional: true },
    ],
    schema: z.object({
      qrCode: identifier.transform((text) => readSticker(text, qrPatterns).code).pipe(qrCode),
      iotDeviceId: identifier.pipe(iotDeviceId),
      type: choice({ scooter: ['escooter'], bicycle: ['bike', 'ebike', 'ebicycle'] }),
      model,
      unit: z.string(),
    }),
  };
}

/** Registers the vehicles that are new. It never changes one that is there. */
export async function importVehicles(job: ImportJob): Promise<ImportReport | Refusal> {
  const sheet = await readSheet(vehicleSheet(job.qrPatterns), job);
  if (isRefusal(sheet)) return sheet;

  return inDestination(job, async (destination) => {
    const plans = await plan(destination, sheet.rows);
    const vehicles = job.dryRun ? [] : plans.flatMap(({ vehicle }) => vehicle ?? []);
    for (const some of inPartsOf(vehiclesPerStatement, vehicles)) {
      const refusal = await register(destination.tx, job.author, some);
      if (refusal) return refusal;
    }
    return { ...reportOf(sheet.refused, plans), match: sheet.match };
  });
}

async function plan({ tx, units, home }: Destination, rows: Numbered<VehicleRow>[]) {
  const known: Registration[] = await tx
    .selectFrom('vehicles')
    .select(['qrCode', 'iotDeviceId', 'type', 'model'])
    .where('retiredAt', 'is', null)
    .where((eb) =>
      eb.or([
        eb('qrCode', '=', anyOf(rows.map(({ qrCode }) => qrCode))),
        eb('iotDeviceId', '=', anyOf(rows.map(({ iotDeviceId }) => iotDeviceId))),
      ]),
    )
    .execute();
  const byCode = new Map(known.map((vehicle) => [vehicle.qrCode, vehicle]));
  const byDevice = new Map(known.map((vehicle) => [vehicle.iotDeviceId, vehicle]));

  return mapInTurns(rows, (row): Plan => {
    const { number, qrCode, iotDeviceId, type, model } = row;
    const rival = byCode.get(qrCode) ?? byDevice.get(iotDeviceId);
    if (rival) return { number, name: qrCode, outcome: compare(rival, row) };
    const unit = row.unit ? units.find(row.unit) : home;
    if (isRefusal(unit)) return { number, name: qrCode, outcome: unit };

    const vehicle = { qrCode, iotDeviceId, type, model, unitId: unit?.id };
    byCode.set(qrCode, vehicle);
    byDevice.set(iotDeviceId, vehicle);
    return {
      number,
      name: qrCode,
      outcome: 'added',
      facts: [model, iotDeviceId, unit?.name],
      vehicle,
    };
  });
}

function compare(known: Registration, row: Registration): Verdict['outcome'] {
  const { qrCode: code, iotDeviceId, type, model } = known;
  if (code !== row.qrCode) return refuse('deviceTaken', { code });
  if (iotDeviceId !== row.iotDeviceId) return refuse('codeTaken', { code });
  const isSame = type === row.type && oneLine(model) === row.model;
  return isSame ? 'unchanged' : refuse('vehicleDiffers', { model });
}

/** It refuses only when someone has registered one of them by hand since the plan was made. */
async function register(tx: Database, author: Author, vehicles: Registration[]) {
  const unitNames = await holdUnits(tx, [...new Set(vehicles.map(({ unitId }) => unitId))]);
  const events = vehicles.map((vehicle) =>
    auditEvent('vehicle', vehicle.qrCode, { after: vehicleFacts(vehicle, unitNames) }),
  );
  await audit(tx, author, events);
  return (await registerVehicles(tx, vehicles)).find(isRefusal);
}
