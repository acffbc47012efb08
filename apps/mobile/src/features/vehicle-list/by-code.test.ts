import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sorterByCode } from './by-code';

test('each fleet is put in order, whichever was sorted before it', () => {
  fc.assert(
    fc.property(fc.array(fc.uniqueArray(fc.string(), { maxLength: 5 })), (fleets) => {
      const byCode = sorterByCode();
      for (const codes of fleets) {
        const sorted = byCode(codes.map((qrCode) => ({ qrCode })));
        expect(sorted.map(({ qrCode }) => qrCode)).toEqual(codes.toSorted());
      }
    }),
  );
});
