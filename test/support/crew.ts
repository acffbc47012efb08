import type { TestServer } from './test-server';

/** One unit with a lead, two operators and vehicles V1, V2 and so on, also named `v1`, `v2`. */
export async function crewOf(server: TestServer, { vehicleCount = 3, unit: unitFields = {} } = {}) {
  const { unit, zone } = await server.seed.district(undefined, unitFields);
  const lead = await server.signedIn('lead', [unit], { displayName: 'Leyla' });
  const omar = await server.signedIn('operator', [unit], { displayName: 'Omar' });
  const pia = await server.signedIn('operator', [unit], { displayName: 'Pia' });
  const vehicles = [];
  for (let n = 1; n <= vehicleCount; n++) {
    vehicles.push(await server.seed.vehicle(zone, { qrCode: `V${n}` }));
  }
  return {
    unit,
    zone,
    lead,
    omar,
    pia,
    vehicles,
    ...Object.fromEntries(vehicles.map((vehicle) => [vehicle.qrCode.toLowerCase(), vehicle])),
    newBatch: (chosen, fields = {}) =>
      lead.api.batches.create.mutate({
        type: 'charging',
        unitId: unit.id,
        vehicleIds: chosen.map(({ id }) => id),
        ...fields,
      }),
    newTask: (vehicle, fields = {}) =>
      lead.api.tasks.create.mutate({ vehicleId: vehicle.id, type: 'charge', ...fields }),
  };
}
