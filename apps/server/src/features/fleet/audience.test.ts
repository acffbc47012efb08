import fc from 'fast-check';
import { expect, test } from 'vitest';
import { seesVehicle } from '../../core/scope';
import { Audience } from './audience';

const id = fc.constantFrom('1', '2', '3');
const ids = fc.array(id, { maxLength: 2 }).map((list) => new Set(list));
const role = fc.constantFrom('operator', 'lead', 'admin');
const actor = fc.record({ id, role, unitIds: ids, assignedVehicleIds: ids });
const vehicle = fc.record({ id, unitId: fc.option(id), holderId: fc.option(id) });

test('exactly those who now see a vehicle are told of it', () => {
  const moves = fc.array(fc.tuple(id, fc.option(actor)));
  fc.assert(
    fc.property(moves, vehicle, (steps, subject) => {
      const audience = new Audience();
      for (const [member, access] of steps) {
        if (access) audience.join(member, access);
        else audience.leave(member);
      }
      const told = new Set();
      audience.tell(subject, (member) => told.add(member));

      const seeing = [...new Map(steps)].filter(([, now]) => now && seesVehicle(now, subject));
      expect(told).toEqual(new Set(seeing.map(([member]) => member)));
    }),
  );
});
