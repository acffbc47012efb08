import { expect } from 'vitest';
import { crewOf } from '../support/crew';
import { centre, offset } from '../support/seeder';
import { test } from '../support/server-test';

test('Nearest keeps to the scope and the filter', async ({ server }) => {
  const { zone, omar } = await crewOf(server, { vehicleCount: 0 });
  const flat = { status: 'needs_charging', batteryPct: 2 };
  await server.seed.vehicle((await server.seed.district()).zone, flat);
  const near = await server.seed.vehicle(zone, offset({ east: 300 }));
  const far = await server.seed.vehicle(zone, { ...offset({ north: 800 }), ...flat });

  const nearest = (filter) => omar.api.vehicles.nearest.query({ ...centre, filter });
  expect(await nearest(undefined)).toEqual({ vehicle: near, distanceM: 300 });
  expect(await nearest({ statuses: ['needs_charging'] })).toEqual({ vehicle: far, distanceM: 800 });
  expect(await nearest({ type: 'bicycle' })).toBeNull();
});
