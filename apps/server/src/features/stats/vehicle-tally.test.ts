import { batteryBuckets, sumStats } from '@fleet/domain/stats';
import { offlineAfterMs, vehicleStatuses } from '@fleet/domain/vehicle';
import { filterVehicles } from '@fleet/domain/vehicle-filter';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { VehicleTally } from './vehicle-tally';

const now = new Date('2026-05-04T08:00:00Z');
const ago = (ms) => new Date(now.getTime() - ms).toISOString();

const state = fc.record({
  unitId: fc.constantFrom('1', '2', null),
  zoneId: fc.constantFrom('1', '2', null),
  lat: fc.constantFrom(41, null),
  lon: fc.constant(29),
  status: fc.constantFrom(...vehicleStatuses),
  batteryPct: fc.option(fc.integer({ min: 0, max: 100 })),
  lastTelemetryAt: fc.constantFrom(ago(0), ago(offlineAfterMs), ago(offlineAfterMs + 1), null),
});
const changeOrRetirement = fc.tuple(
  fc.constantFrom('1', '2', '3', '4'),
  fc.option(state),
  fc.option(fc.constantFrom('unitId', 'zoneId', 'lat', 'status', 'batteryPct', 'lastTelemetryAt')),
);

test('after any changes, each figure is the length of the list behind it', () => {
  fc.assert(
    fc.property(fc.array(changeOrRetirement, { minLength: 10 }), (steps) => {
      const tally = new VehicleTally();
      const fleet = new Map();
      for (const [id, fields, onlyField] of steps) {
        const before = fleet.get(id);
        const changed = fields && before && onlyField ? { [onlyField]: fields[onlyField] } : fields;
        const after = changed ? { id, ...before, ...changed } : undefined;
        tally.hear([{ id, before, after }]);
        if (after) fleet.set(id, after);
        else fleet.delete(id);
      }

      const places = tally.read(now).filter(({ unitId }) => unitId === '1');
      const listed = (filter) =>
        filterVehicles(fleet.values(), { unitIds: ['1'], outsideZones: false, ...filter }, +now)
          .length;
      expect(sumStats(places.map(({ stats }) => stats))).toMatchObject({
        inZones: listed({}),
        offline: listed({ offline: true }),
        outsideZones: listed({ outsideZones: true }),
        byStatus: Object.fromEntries(
          vehicleStatuses.map((status) => [status, listed({ statuses: [status] })]),
        ),
        byBattery: Object.fromEntries(
          batteryBuckets.map(({ name, min, max }) => [
            name,
            listed({ batteryMin: min, batteryMax: max }),
          ]),
        ),
      });
    }),
  );
});
