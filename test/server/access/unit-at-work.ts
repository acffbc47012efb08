import { randomUUID } from 'node:crypto';
import { Authenticator } from '../../support/authenticator';
import { crewOf } from '../../support/crew';
import { fileReport } from '../../support/photos';
import { centre, offset, square } from '../../support/seeder';
import { action } from '../../support/server-test';

/** A unit with something in every list. Its functions make a fresh thing for one call to use up. */
export async function unitAtWork(server) {
  const crew = await crewOf(server, { vehicleCount: 1 });
  const { unit, zone, lead, omar: operator, pia: colleague } = crew;
  let serial = 0;

  const home = {
    server,
    operator,
    lead,
    colleague,
    unitId: unit.id,
    unique: () => `n${++serial}`,
    vehicleId: crew.v1.id,
    vehicle: (state) => server.seed.vehicle(zone, state),
    subunit: () => lead.api.units.create.mutate({ name: home.unique(), parentUnitId: unit.id }),
    shape: () => square(offset({ north: 3000 + 100 * ++serial }), 20),
    zone: () => server.seed.zone(unit, { geometry: home.shape() }),
    person: () => server.seed.staff('operator', [unit]),
    task: async (fields) => crew.newTask(await home.vehicle(), fields),
    batch: async (fields) => (await crew.newBatch([await home.vehicle()], fields)).batch,
    report: async () => fileReport(server, operator, await home.vehicle()),
    route: () => ({ origin: centre, stops: [{ vehicleId: crew.v1.id }] }),
    newPasskey: async ({ api }, device = new Authenticator()) =>
      device.create(await api.auth.beginAddPasskey.mutate()),
  };

  const admin = await server.signedIn('admin', [unit]);
  for (const { id } of [operator, lead]) {
    await admin.api.tasks.assign.mutate({ ...(await home.task()), assigneeId: id });
  }
  for (const person of [operator, lead, admin]) {
    await person.api.auth.finishAddPasskey.mutate(await home.newPasskey(person));
  }
  await home.batch({ assigneeId: admin.id });
  await home.report();
  await home.vehicle({ status: 'collected', holderId: colleague.id });
  const { api } = colleague;
  await api.duty.set.mutate({ onDuty: true });
  await api.duty.sharePosition.mutate(centre);
  await api.tasks.update.mutate({ ...action(), ...(await home.task()), status: 'done' });
  await api.searches.log.mutate({
    ...action(),
    vehicleId: (await home.vehicle()).id,
    found: false,
  });
  const watchId = randomUUID();
  await new Promise((onData) =>
    operator.api.vehicles.inViewport.subscribe({ watchId }, { onData }),
  );
  return { ...home, admin, watchId };
}
