import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { crewOf } from '../../support/crew';
import { seedHistory } from '../../support/history';
import { fileReport, testPhoto } from '../../support/photos';
import { offset } from '../../support/seeder';
import migrateTemplate from '../../support/template-database';
import { startTestServer, type TestServer } from '../../support/test-server';

/** Something for every screen to show. */
async function fill(server: TestServer) {
  const crew = await crewOf(server, { vehicleCount: 4 });
  const { zone, lead, omar, pia, v1, v2, v3, v4 } = crew;
  const admin = await server.signedIn('admin', [], { displayName: 'Ada' });
  await server.seed.changeVehicle(v2, offset({ north: 600 }));
  await server.seed.changeVehicle(v3, offset({ east: 900 }));
  await server.seed.changeVehicle(v4, offset({ east: -900 }));
  await server.seed.vehicle(zone, {
    qrCode: 'V5',
    status: 'needs_charging',
    batteryPct: 3,
    ...offset({ north: -600 }),
  });
  await admin.api.units.create.mutate({ name: 'Harbour' });
  const lastHour = { startMs: Date.now() - 3_600_000, everyMs: 60_000, count: 50 };
  await seedHistory(server, v1, lastHour, (share) => offset({ north: 900 * (1 - share) }));
  const { batch } = await crew.newBatch([v1, v2], { assigneeId: omar.id });
  await crew.newTask(v3, { type: 'inspect' });
  await lead.api.vehicles.setStatus.mutate({
    actionId: randomUUID(),
    ageMs: 0,
    vehicleId: v4.id,
    status: 'collected',
  });
  await pia.api.duty.set.mutate({ onDuty: true });
  const report = await fileReport(server, omar, v3);
  return {
    url: server.url,
    jpeg: [...(await testPhoto())],
    tokens: { admin: admin.token, lead: lead.token, omar: omar.token, pia: pia.token },
    ids: { vehicles: v1.id, batches: batch.id, reports: report.id, zones: zone.id, files: 'zones' },
  };
}

const dropDatabases = await migrateTemplate();
const [ios, android] = [await startTestServer(), await startTestServer()];
try {
  process.send({ ios: await fill(ios), android: await fill(android) });
  await Promise.race([once(process, 'disconnect'), once(process, 'SIGINT')]);
} finally {
  await Promise.all([ios.stop(), android.stop()]);
  await dropDatabases();
}
