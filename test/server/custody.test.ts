import { expect } from 'vitest';
import { crewOf } from '../support/crew';
import { fileReport } from '../support/photos';
import { action, refusal, test } from '../support/server-test';

const move = ({ api }, { id }, to, fields = {}) =>
  api.vehicles.move.mutate({ ...action(), vehicleId: id, to, ...fields });

async function loadedVan(server) {
  const crew = await crewOf(server);
  const { batch } = await crew.newBatch(crew.vehicles, { type: 'collection' });
  for (const { id } of batch.items) {
    await crew.omar.api.batchItems.update.mutate({ ...action(60_000), id, state: 'done' });
  }
  const stillOut = async () =>
    (await crew.lead.api.vehicles.stillOut.query()).map(({ holderName, onDuty, vehicles }) => [
      holderName,
      onDuty,
      vehicles.map(({ qrCode }) => qrCode).join(),
    ]);
  return { ...crew, stillOut };
}

test('a load is held until it is scanned out at a depot or onto the street', async ({ server }) => {
  const { omar, pia, v1, v2, stillOut } = await loadedVan(server);
  expect(await stillOut()).toEqual([['Omar', false, 'V1,V2,V3']]);

  expect((await move(omar, v1, 'depot')).vehicles).toMatchObject([
    { status: 'collected', holderId: null },
  ]);
  expect((await move(omar, v2, 'street')).vehicles).toMatchObject([
    { status: 'available', holderId: null },
  ]);
  expect(await stillOut()).toEqual([['Omar', false, 'V3']]);

  await pia.api.duty.set.mutate({ onDuty: true });
  await move(pia, v1, 'van');
  await expect(move(pia, v2, 'van')).rejects.toMatchObject(refusal('notCollected'));
  expect(await stillOut()).toEqual([
    ['Omar', false, 'V3'],
    ['Pia', true, 'V1'],
  ]);
  expect((await pia.api.vehicles.statusChanges.query({ id: v1.id })).items).toMatchObject([
    { movedTo: 'van', receiverName: 'Pia' },
    { movedTo: 'depot', staffName: 'Omar' },
    { from: 'available', to: 'collected', movedTo: null },
  ]);
});

test('a handover goes from the holder to a colleague, who is told once', async ({ server }) => {
  const { omar, pia, lead, v1, vehicles, stillOut } = await loadedVan(server);
  const stranger = await server.signedIn('operator', [await server.seed.unit()]);
  await expect(move(stranger, v1, 'van')).rejects.toMatchObject(refusal('notFound'));
  await expect(move(omar, v1, 'van', { receiverId: stranger.id })).rejects.toMatchObject(
    refusal('assigneeUnavailable'),
  );
  await expect(move(pia, v1, 'van', { receiverId: lead.id })).rejects.toMatchObject(
    refusal('notInYourVan'),
  );

  for (const vehicle of vehicles) await move(omar, vehicle, 'van', { receiverId: pia.id });
  expect(await stillOut()).toEqual([['Pia', false, 'V1,V2,V3']]);
  expect((await pia.api.notifications.list.query()).items).toMatchObject([
    { notice: { kind: 'loadHandedOver', byName: 'Omar' } },
  ]);
});

test('a handover that arrives after the drop-off does not load the van again', async ({
  server,
}) => {
  const { omar, pia, v1 } = await loadedVan(server);
  await move(pia, v1, 'depot');
  expect(await move(omar, v1, 'van', { receiverId: pia.id, ageMs: 30_000 })).toMatchObject({
    supersededBy: { staffName: 'Pia' },
    vehicles: [{ holderId: null }],
  });
});

test('a broken brake cannot be scanned onto the street', async ({ server }) => {
  const { omar, v1 } = await loadedVan(server);
  await fileReport(server, omar, v1, { severity: 'high' });
  await expect(move(omar, v1, 'street')).rejects.toMatchObject(refusal('seriousReportOpen'));
});

test('a lead still sees a load that is crossing another unit, and no other lead does', async ({
  server,
}) => {
  const { v1, stillOut } = await loadedVan(server);
  await server.seed.changeVehicle(v1, { zoneId: null, unitId: (await server.seed.unit()).id });
  const stranger = await server.signedIn('lead', [await server.seed.unit()]);

  expect(await stillOut()).toEqual([['Omar', false, 'V1,V2,V3']]);
  expect(await stranger.api.vehicles.stillOut.query()).toEqual([]);
});

test('a load that crossed into another unit before the phone had a signal is still held', async ({
  server,
}) => {
  const { lead, omar, v1, v2 } = await crewOf(server);
  const elsewhere = { zoneId: null, unitId: (await server.seed.unit()).id };
  await server.seed.changeVehicle(v1, elsewhere);
  await server.seed.changeVehicle(v2, { ...elsewhere, status: 'collected' });

  await lead.api.vehicles.setStatus.mutate({ ...action(), vehicleId: v1.id, status: 'collected' });
  await move(omar, v2, 'van');
  expect((await lead.api.vehicles.get.query(v1)).holderId).toBe(lead.id);
  expect((await omar.api.vehicles.get.query(v2)).holderId).toBe(omar.id);
});
