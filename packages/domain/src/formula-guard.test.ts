import fc from 'fast-check';
import { expect, test } from 'vitest';
import { guardFormulas, unguardFormulas } from './formula-guard';

test('however a guarded cell is split, no part is a formula, and it reads back as it was', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...`=+-@'"; \t\r\na1`) }), (cell) => {
      const guarded = guardFormulas(cell);
      for (const part of guarded.split(/[;\t\r\n]/)) expect(part).not.toMatch(/^[" ]*[=+\-@]/);
      expect(unguardFormulas(guarded)).toBe(cell);
    }),
    { numRuns: 2000 },
  );
});

test('plain text is left alone', () => {
  for (const cell of ['iot-7731', "'t Hooft", 'a@b.example'])
    expect(guardFormulas(cell)).toBe(cell);
});
