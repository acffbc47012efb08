import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readGbfsVehicles } from './gbfs-vehicles';

const at = { lat: 41.012, lon: 28.976 };
const read = (data) => readGbfsVehicles(Buffer.from(JSON.stringify({ data })));
const readOne = (fields) => read({ vehicles: [{ vehicle_id: 'a1', ...at, ...fields }] });

test('versions 2 and 3 give the same vehicle', async () => {
  const rows = [{ number: 1, id: 'a1', ...at, type: 'scooter', batteryPct: null }];
  expect(await read({ bikes: [{ bike_id: 'a1', ...at }] })).toEqual({ rows, refused: [] });
  expect(await readOne({})).toEqual({ rows, refused: [] });
});

test.each([
  [{ current_fuel_percent: 0.57 }, { batteryPct: 57 }],
  [{ current_fuel_percent: 1 }, { batteryPct: 100 }],
  [{ current_fuel_percent: 0 }, { batteryPct: 0 }],
  [{ current_range_meters: 9000 }, { batteryPct: null }],
  [{ lat: '41.012', lon: '28.976' }, at],
  [{ vehicle_id: 27 }, { id: '27' }],
  [{ vehicle_id: '027000000123' }, { id: '027000000123' }],
  [{ vehicle_type_id: 'e-bike' }, { type: 'bicycle' }],
])('%j is read as %j', async (fields, vehicle) => {
  expect((await readOne(fields)).rows).toMatchObject([vehicle]);
});

test('each bad vehicle is named with its reason, and the good ones are read', async () => {
  const { rows, refused } = await read({
    bikes: [
      { bike_id: 'docked', station_id: '4' },
      { bike_id: 'no-fix', lat: 0, lon: 0 },
      { bike_id: 'percent', ...at, current_fuel_percent: 57 },
      { bike_id: 'commas', lat: '41,012', lon: '28,976' },
      { ...at },
      { bike_id: 'good', ...at },
    ],
  });

  expect(rows).toMatchObject([{ number: 6, id: 'good' }]);
  expect(refused.map(({ name, refusal }) => [name, refusal.code])).toEqual([
    ['docked', 'vehicleHasNoPosition'],
    ['no-fix', 'vehicleHasNoPosition'],
    ['percent', 'fuelNotAShare'],
    ['commas', 'invalidInput'],
    [undefined, 'vehicleHasNoId'],
  ]);
});

test("another of the feed's files is refused whole", async () => {
  expect(await read({ stations: [] })).toMatchObject({ code: 'fileNotGbfsVehicles' });
});

test('whatever an entry holds, it is either read or refused', async () => {
  await fc.assert(
    fc.asyncProperty(fc.jsonValue(), async (value) => {
      const odd = [value, { bike_id: value, ...at }, { bike_id: 'a', lat: value, lon: value }];
      const { rows, refused } = await read({ bikes: odd });
      expect(rows.length + refused.length).toBe(3);
    }),
  );
});
