import { expect } from 'vitest';
import { offset } from '../support/seeder';
import { test } from '../support/server-test';

test('finds the vehicle of a sticker, or says why there is none', async ({ start }) => {
  const server = await start({ env: { QR_PATTERNS: 'https://go.fleet.example/v/{code}' } });
  const { unit, zone } = await server.seed.district();
  const vehicle = await server.seed.vehicle(zone, { qrCode: 'K7Q2' });
  const odd = await server.seed.vehicle(zone, { qrCode: 'BIKE #12' });
  const elsewhere = await server.seed.district(offset({ east: 9000 }));
  await server.seed.vehicle(elsewhere.zone, { qrCode: 'FAR1' });
  const { api } = await server.signedIn('operator', [unit]);
  const find = (code) => api.vehicles.byCode.query({ code }).catch(({ message }) => message);

  for (const code of ['K7Q2', 'k7q2 ', 'https://go.fleet.example/v/K7Q2/?src=sticker']) {
    expect(await find(code)).toEqual(vehicle);
  }
  expect(await find('Bike #12')).toEqual(odd);
  for (const code of ['https://rival.example/K7Q2', 'WIFI:S:Depot;T:WPA;P:K7Q2;;', '\0', '']) {
    expect(await find(code)).toBe('Not a fleet vehicle');
  }
  expect(await find('https://go.fleet.example/v/ZZ99')).toBe('Vehicle not registered');
  expect(await find('far1')).toBe('This vehicle is outside your zones');
});
