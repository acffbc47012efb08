import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { at } from '@fleet/domain/at';
import type { Position } from '@fleet/domain/geo';
import { isRefusal, type Refusal } from '@fleet/domain/refusal';
import { SettingsError } from '@fleet/server/config';
import { readGbfsVehicles } from '@fleet/server/features/imports/readers/gbfs-vehicles';
import type { Reading } from '@fleet/server/features/imports/readers/reading';
import { readZones } from '@fleet/server/features/imports/readers/zones';
import { offset, shifted } from '../town/metres';
import { subdivided } from '../town/plane';
import { zoneFinder, type City } from './city';
import { neighbourFinder } from './neighbours';

const name = 'City';
const modelNames = { scooter: 'Scooter', bicycle: 'Bicycle' };

/** Names each entry that is left out, and stops if nothing is left. */
async function rowsOf<Row>(path: string, read: (bytes: Buffer) => Promise<Reading<Row> | Refusal>) {
  const bytes = await readFile(path).catch(() => {
    throw new SettingsError(`${path}: This file cannot be opened. Check its path.`);
  });
  const reading = await read(bytes);
  if (isRefusal(reading)) throw new SettingsError(`${path}: ${reading.message}`);
  for (const { number, name = 'no name', refusal } of reading.refused) {
    console.warn(`${path}: Entry ${number} (${name}) is left out. ${refusal.message}`);
  }
  if (reading.rows.length === 0) throw new SettingsError(`${path}: No entry could be used.`);
  return reading.rows;
}

/** Feeds hide the stickers' codes, so each vehicle gets a short one from its place in the file. */
const codeFor = (number: number) => `V${String(number).padStart(4, '0')}`;

/** A city from its GeoJSON zones and a GBFS snapshot of its vehicles. */
export async function realCity(files: { zones: string; fleet: string }): Promise<City> {
  const shapes = await rowsOf(files.zones, readZones);
  const fleet = await rowsOf(files.fleet, readGbfsVehicles);
  const zones = shapes.map((zone) => ({
    name: zone.name ?? `Zone ${zone.number}`,
    geometry: zone.geometry,
    unit: name,
  }));
  const zoneAt = zoneFinder({ zones });
  const spotsNear = neighbourFinder(fleet);

  const median = (axis: keyof Position) =>
    at(
      fleet.toSorted((a, b) => a[axis] - b[axis]),
      Math.floor(fleet.length / 2),
    )[axis];
  const { lat, lon } = at(spotsNear({ lat: median('lat'), lon: median('lon') }, 1), 0);

  return {
    name,
    databaseSuffix: hash('sha256', JSON.stringify([shapes, fleet])).slice(0, 8),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    centre: shifted({ lat, lon }, [60, 0]),
    units: [],
    zones,
    vehicles: fleet.map(({ id, number, type }) => ({
      qrCode: codeFor(number),
      iotDeviceId: id,
      type,
      model: modelNames[type],
    })),
    devices: fleet.map(({ id, lat, lon, batteryPct }) => ({ deviceId: id, lat, lon, batteryPct })),
    historyMs: 0,
    // With no streets to follow, a ride goes straight to where a neighbour stood, inside its zone.
    ridePath(from, random) {
      const way = offset(from, random.pick(spotsNear(from, 80)));
      const path = subdivided([[0, 0], way], 10).map((point) => shifted(from, point));
      const zone = zoneAt(from);
      return zone && path.every((point) => zoneAt(point) === zone) ? path.slice(1) : [];
    },
  };
}
