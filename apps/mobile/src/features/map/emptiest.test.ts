import { batteryRank } from '@fleet/domain/battery';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { emptiest } from './emptiest';

test('the emptiest are those that a full sort would put first', () => {
  const levels = fc.array(fc.option(fc.nat(5)), { maxLength: 30, size: 'max' });
  fc.assert(
    fc.property(levels, fc.integer({ min: 1, max: 12 }), (all, count) => {
      const vehicles = all.map((batteryPct, id) => ({ id, batteryPct }));
      const sorted = vehicles.toSorted((a, b) => batteryRank(a) - batteryRank(b));
      expect(emptiest(vehicles, count)).toEqual(sorted.slice(0, count));
    }),
  );
});
