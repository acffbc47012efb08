import { selectPoints } from '@fleet/server/features/telemetry/points';
import fc from 'fast-check';
import { expect } from 'vitest';
import { iotPlatform } from '../support/iot-platform';
import { centre, offset } from '../support/seeder';
import { test } from '../support/server-test';

const east = offset({ east: 6000 });

const step = fc.record({
  /** Against the message's place in the list, so some are late and some share a time. */
  lag: fc.integer({ min: 0, max: 3 }),
  place: fc.constantFrom(centre, east, offset({ north: 9000 }), { lat: 0, lon: 0 }),
  fields: fc.record({
    battery: fc.constantFrom(null, 4, 14, 50, 80),
    speedKmh: fc.constantFrom(null, 0, 18.3),
    locked: fc.constantFrom(null, true, false),
    inRide: fc.constantFrom(null, null, true, false),
  }),
  repeatOf: fc.option(fc.nat()),
  endsGroup: fc.nat(3).map((n) => n === 0),
});

const start = fc.constantFrom(
  { status: 'available' },
  { status: 'to_collect' },
  { status: 'needs_charging', batteryStatusByHand: true, batteryPct: 90 },
  { unlockedByStaff: true, locked: false },
);

test('the result is the same however messages are grouped or repeated', async ({ server }) => {
  const { db } = server.app;
  const platform = iotPlatform(server);
  const { zone } = await server.seed.district();
  await server.seed.district(east);
  const base = Date.now() - 60_000;
  const [from, to] = [base - 10_000, base + 60_000].map((ms) => new Date(ms).toISOString());

  async function recordsOf({ id }) {
    const rowsOf = (table) => db.selectFrom(table).selectAll().where('vehicleId', '=', id);
    const rows = await Promise.all([
      rowsOf('vehicleStates').execute(),
      rowsOf('statusChanges').orderBy('id').execute(),
      selectPoints(db, id, from, to).execute(),
    ]);
    return rows.flat().map(({ id, vehicleId, version, ...facts }) => facts);
  }

  const messagesFor = (vehicle, steps) =>
    steps.map(({ lag, place, fields }, n) =>
      platform.message(vehicle, { ...place, ...fields, ts: base + (n - lag) * 1001 }),
    );

  await fc.assert(
    fc.asyncProperty(
      start,
      fc.array(step, { minLength: 4, maxLength: 12 }),
      async (state, steps) => {
        const newVehicle = () => server.seed.vehicle(zone, { ...state, lastTelemetryAt: null });
        const [alone, grouped] = [await newVehicle(), await newVehicle()];
        for (const message of messagesFor(alone, steps)) await platform.post(message);

        const messages = messagesFor(grouped, steps);
        const groups = [[]];
        steps.forEach(({ repeatOf, endsGroup }, n) => {
          groups.at(-1).push(messages[n]);
          if (repeatOf !== null) groups.at(-1).push(messages[repeatOf % (n + 1)]);
          if (endsGroup) groups.push([]);
        });
        for (const group of groups) expect((await platform.post(group)).body.rejected).toEqual([]);

        expect(await recordsOf(grouped)).toEqual(await recordsOf(alone));
      },
    ),
    { numRuns: 25 },
  );
});
