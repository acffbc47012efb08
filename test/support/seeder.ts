import type { App } from '@fleet/server/app';
import { announce } from '@fleet/server/core/changes';
import {
  announceVehicles,
  selectVehicles,
  toVehicle,
} from '@fleet/server/features/vehicles/queries';

export const centre = { lat: 41.012, lon: 28.976 };

/** The point so many metres from another. */
export function offset({ north = 0, east = 0 }, from = centre) {
  const metresPerDegree = 111_195;
  const round = (degrees: number) => Number(degrees.toFixed(6));
  return {
    lat: round(from.lat + north / metresPerDegree),
    lon: round(from.lon + east / metresPerDegree / Math.cos((from.lat * Math.PI) / 180)),
  };
}

export function square(middle = centre, radiusM = 2000) {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ].map(([x, y]) => offset({ east: x * radiusM, north: y * radiusM }, middle));
  return { type: 'Polygon', coordinates: [corners.map(({ lat, lon }) => [lon, lat])] };
}

/** Puts a test's starting state straight into the database. */
export function seeder({ db, clock, fleet }: Pick<App, 'db' | 'clock'> & Partial<App>) {
  let serial = 0;
  const insert = (table, values) =>
    db.insertInto(table).values(values).returningAll().executeTakeFirstOrThrow();

  async function published(id: string) {
    const vehicle = toVehicle(
      await selectVehicles(db).where('vehicles.id', '=', id).executeTakeFirstOrThrow(),
    );
    await announceVehicles(db, [vehicle]);
    await fleet?.reconcile();
    return vehicle;
  }

  const seed = {
    unit: (fields = {}) => insert('units', { name: `Unit ${++serial}`, ...fields }),

    async zone(unit, { geometry = square(), ...fields } = {}) {
      const zone = await insert('zones', {
        name: `Zone ${++serial}`,
        unitId: unit.id,
        geometry: JSON.stringify(geometry),
        ...fields,
      });
      await announce(db, { topic: 'zones' });
      return zone;
    },

    /** A unit with one zone, 4 km square, around the point. */
    async district(middle = centre, fields = {}) {
      const unit = await seed.unit(fields);
      return { unit, zone: await seed.zone(unit, { geometry: square(middle) }) };
    },

    async staff(role, units = [], fields = {}) {
      const staff = await insert('staff', {
        email: `${role}${++serial}@fleet.example`,
        displayName: `${role[0].toUpperCase()}${role.slice(1)} ${serial}`,
        role,
        ...fields,
      });
      for (const unit of units) await insert('staffUnits', { staffId: staff.id, unitId: unit.id });
      return staff;
    },

    /** An available vehicle that has just reported from the centre. Other fields are its state. */
    async vehicle(zone, fields = {}) {
      const {
        qrCode = `V${1000 + ++serial}`,
        iotDeviceId = `iot-${qrCode}`,
        type = 'scooter',
        model = 'Glide 3',
        ...state
      } = fields;
      await db
        .insertInto('vehicleModels')
        .values({ name: model })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      const { id } = await insert('vehicles', { qrCode, iotDeviceId, type, model });
      await insert('vehicleStates', {
        vehicleId: id,
        ...centre,
        batteryPct: 60,
        locked: true,
        speedKmh: 0,
        lastTelemetryAt: new Date(clock.now().getTime() - 60_000),
        zoneId: zone?.id,
        unitId: zone?.unitId,
        ...state,
      });
      return published(id);
    },

    async changeVehicle({ id }, state) {
      await db
        .updateTable('vehicleStates')
        .set((eb) => ({ ...state, version: eb('version', '+', 1) }))
        .where('vehicleId', '=', id)
        .execute();
      return published(id);
    },
  };
  return seed;
}
