/** One server process with a small heap takes everything here in turn, and must live to the end. */
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { maxZoneVertices } from '@fleet/domain/zone-geometry';
import { maxCallsPerMinute, maxSocketsPerPerson } from '@fleet/server/core/allowances';
import { overLimitCloseCode, socketLimits } from '@fleet/server/core/socket-limits';
import { requestLimits } from '@fleet/server/core/trpc-http';
import { maxImportsAtOnce } from '@fleet/server/features/imports/routes';
import { maxWaitingPhotos } from '@fleet/server/features/photos/service';
import { changeOrganisation } from '@fleet/server/features/units/change-organisation';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { apiClient } from '../support/api-client';
import { iotPlatform } from '../support/iot-platform';
import { fileReport, putPhoto, testPhoto, uploadedPhotos } from '../support/photos';
import { centre } from '../support/seeder';
import { startServerProcess } from '../support/server-process';
import { refusal } from '../support/server-test';
import { startTestServer } from '../support/test-server';
import { vehiclesCsv, xlsx } from './damaged-files/samples';

const heapMegabytes = 256;

const times = (length, make) => Array.from({ length }, (_, n) => make(n));
const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);
const circle = (corners) =>
  times(corners, (n) => (2 * Math.PI * n) / corners).map((angle) => [
    centre.lon + Math.cos(angle) / 10,
    centre.lat + Math.sin(angle) / 10,
  ]);

/** A second server on the same database, for seeding. */
let beside;
let server;
let admin;
let unit;
let zone;
let silentSocket;

beforeAll(async () => {
  beside = await startTestServer();
  const NODE_OPTIONS = `--max-old-space-size=${heapMegabytes}`;
  server = await startServerProcess({ ...beside.env, PORT: '', NODE_OPTIONS });
  ({ unit, zone } = await beside.seed.district());
  admin = await signedIn('admin');
  silentSocket = await openSocket();
});

afterAll(async () => {
  await server.stop();
  await beside.stop();
});

async function signedIn(role = 'operator') {
  const person = await beside.signedIn(role, [unit]);
  return { ...person, ...apiClient(server.url, person.token) };
}

function send(path, body, type = 'application/json') {
  const headers = { authorization: `Bearer ${admin.token}`, 'content-type': type };
  return fetch(server.url + path, { method: body ? 'POST' : 'GET', headers, body });
}

async function openSocket(person = undefined) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/trpc?connectionParams=1`);
  const replies = [];
  socket.on('message', (data) => /^P[IO]NG$/.test(data) || replies.push(JSON.parse(data)));
  const closed = once(socket, 'close').then(([code, reason]) => [code, String(reason)]);
  await once(socket, 'open');

  const say = (message) => socket.send(JSON.stringify(message));
  if (person) say({ method: 'connectionParams', data: { token: person.token } });
  async function outcomeOf(message) {
    say(message);
    const isIts = ({ id, result }) => id === message.id && result?.type !== 'data';
    await expect.poll(() => replies.some(isIts), { interval: 5 }).toBe(true);
    const [{ result, error }] = replies.splice(replies.findIndex(isIts), 1);
    return result?.type ?? error.data.refusal.code;
  }
  return {
    socket,
    closed,
    subscribe: (id, path, input) =>
      outcomeOf({ id, method: 'subscription', params: { path, input } }),
    stop: (id) => outcomeOf({ id, method: 'subscription.stop' }),
  };
}

test.for([
  ['POST', '/trpc/auth.beginSignIn', 'A request can hold at most 5 MB.'],
  ['POST', '/telemetry', 'too large'],
  ['POST', '/imports/vehicles', '20 MB'],
  ['PUT', '/photos/any', '500 KB'],
])('%s %s refuses a gigabyte before any of it is sent', async ([method, path, message]) => {
  const headers = {
    authorization: `Bearer ${admin.token}`,
    'content-type': 'application/json',
    'content-length': 2 ** 30,
  };
  const upload = request(server.url + path, { method, headers });
  upload.flushHeaders();
  const [response] = await once(upload, 'response');
  expect(JSON.stringify(await json(response))).toContain(message);
  upload.destroy();
});

test.for([
  ['tooDeep', nested(1_000_000)],
  ['tooManyValues', `[${'{},'.repeat(600_000)}0]`],
])('JSON that is %s is refused unparsed', async ([code, body]) => {
  const { error } = await (await send('/trpc/auth.beginSignIn', body)).json();
  expect(error).toMatchObject(refusal(code));
  const answer = await iotPlatform(server).post(body);
  expect(answer).toMatchObject({ status: 413, body: { message: error.message } });
});

test('brackets in a text are no nesting', async () => {
  const name = `\\"${'['.repeat(100)}`;
  expect(await admin.api.units.create.mutate({ name })).toMatchObject({ name });
});

test('form data, event streams, long batches and long addresses are turned away', async () => {
  const batch = times(requestLimits.callsPerBatch + 1, () => 'staff.me').join();
  expect(
    (await send('/trpc/auth.beginSignIn', '--', 'multipart/form-data; boundary=x')).status,
  ).toBe(415);
  expect(await (await send('/trpc/tasks.mine')).text()).toContain('METHOD_NOT_SUPPORTED');
  expect((await send(`/trpc/${batch}?batch=1`)).status).toBe(400);
  expect((await send(`/trpc/vehicles.get?input=${nested(7000)}`)).status).toBe(400);
  expect((await send(`/trpc/vehicles.get?input=${nested(9000)}`)).status).toBe(431);
});

test('a zone may have all its corners, and no more, and no endless zigzag', async () => {
  const draw = (polygon) =>
    admin.api.zones.create.mutate({ name: 'Big', unitId: unit.id, polygon });
  const { id, geometry } = await draw(circle(maxZoneVertices - 1));
  expect(geometry.coordinates[0].length).toBe(maxZoneVertices);
  await admin.api.zones.delete.mutate({ id });

  for (const [polygon, code] of [
    [circle(maxZoneVertices + 1), 'shapeTooDetailed'],
    [times(maxZoneVertices - 1, (n) => [n / 1e6, n % 2]), 'shapeTooIntricate'],
    [times(maxZoneVertices, () => [null, null]), 'invalidInput'],
    [times(400_000, () => 0), 'shapeTooDetailed'],
  ]) {
    await expect(draw(polygon)).rejects.toMatchObject(refusal(code));
  }
});

test('lists, texts, times and time zones have their bounds', async () => {
  const { batches, commands, tasks, units } = admin.api;
  const vehicleIds = times(400_000, () => 0);
  const task = { vehicleId: (await beside.seed.vehicle(zone)).id, type: 'repair' };
  for (const [procedure, input, code] of [
    [commands.send, { kind: 'lock', vehicleIds }, 'tooManyForCommand'],
    [batches.create, { type: 'charging', unitId: unit.id, vehicleIds }, 'tooMany'],
    [tasks.create, { ...task, note: 'x'.repeat(4_000_000) }, 'tooLong'],
    [tasks.create, { ...task, dueAt: '0000-01-01T00:00:00Z' }, 'invalidInput'],
    [tasks.create, { ...task, dueAt: '9999-12-31T23:00:00-02:00' }, 'invalidInput'],
    [tasks.create, { ...task, dueAt: 'soon' }, 'invalidInput'],
    [units.create, { name: 'Far', timeZone: 'SystemV/AST4' }, 'invalidTimeZone'],
  ]) {
    await expect(procedure.mutate(input)).rejects.toMatchObject(refusal(code));
  }
  const dueAt = `2030-01-02T00:00:00.${'0'.repeat(500)}+23:00`;
  expect((await tasks.create.mutate({ ...task, dueAt })).dueAt).toBe('2030-01-01T01:00:00.000Z');
});

test.for([
  ['fileTooManyEntries', 'vehicles', () => vehiclesCsv + 'a,b,c,d\n'.repeat(2_000_000)],
  ['sheetTooWide', 'vehicles', () => xlsx('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>')],
  ['fileUnpacksTooLarge', 'vehicles', () => xlsx(Buffer.alloc(101 * 2 ** 20))],
  ['tooDeep', 'zones', () => `{"features":${nested(5_000_000)}}`],
  ['fileTooIntricate', 'zones', () => `<kml>${'<a/>'.repeat(4_000_000)}</kml>`],
])('a file is refused as %s', async ([code, kind, make]) => {
  const response = await send(`/imports/${kind}`, make());
  expect((await response.json()).refusal.code).toBe(code);
});

test('only so many imports run at once', async () => {
  let imports;
  await changeOrganisation(beside.app.db, async () => {
    imports = times(maxImportsAtOnce + 1, () => send('/imports/vehicles', vehiclesCsv));
    await Promise.race(imports);
  });
  const statuses = (await Promise.all(imports)).map(({ status }) => status);
  expect(statuses.sort()).toEqual([...times(maxImportsAtOnce, () => 200), 429]);
});

test('a small file that claims four gigapixels is never decoded', async () => {
  const jpeg = await testPhoto();
  const frameHeader = jpeg.indexOf(Buffer.of(0xff, 0xc0));
  for (const side of [5, 7]) jpeg.writeUInt16BE(65_000, frameHeader + side);
  const response = await putPhoto(server, admin, randomUUID(), jpeg);
  expect((await response.json()).refusal.code).toBe('photoTooLarge');
});

test('photos with no report are capped for each person, and a report makes room', async () => {
  const person = await signedIn();
  const waiting = { staffId: person.id, width: 1, height: 1, sizeBytes: 1, wantedAt: new Date() };
  const rows = times(maxWaitingPhotos - 1, () => ({ ...waiting, id: randomUUID() }));
  await beside.app.db.insertInto('photos').values(rows).execute();
  const upload = async (by, id = randomUUID()) =>
    (await putPhoto(server, by, id, await testPhoto())).status;

  const photoIds = await uploadedPhotos(server, person);
  expect(await upload(person)).toBe(429);
  expect(await upload(person, rows[0].id)).toBe(200);
  expect(await upload(admin)).toBe(200);
  await fileReport(server, person, await beside.seed.vehicle(zone), { photoIds });
  expect(await upload(person)).toBe(200);
});

test('a socket holds so many subscriptions, and one that ends or fails frees its place', async () => {
  const { subscribe, stop } = await openSocket(await signedIn());
  const { subscriptions, fleetSubscriptions } = socketLimits;
  expect(await subscribe('bad', 'vehicles.inViewport', 'nonsense')).toBe('invalidInput');
  for (let id = 0; id < subscriptions; id++) {
    if (id === fleetSubscriptions)
      expect(await subscribe('more', 'vehicles.inViewport')).toBe('tooManyOpen');
    expect(
      await subscribe(id, id < fleetSubscriptions ? 'vehicles.inViewport' : 'tasks.mine'),
    ).toBe('started');
  }
  expect(await subscribe('more', 'tasks.mine')).toBe('tooManyOpen');
  await stop(0);
  expect(await subscribe('more', 'vehicles.inViewport')).toBe('started');
});

test('a socket is closed for a large message, for a flood, and for being one too many', async () => {
  const person = await signedIn();
  const sockets = await Promise.all(times(maxSocketsPerPerson, () => openSocket(person)));
  await Promise.all(sockets.map(({ subscribe }) => subscribe(1, 'live.changes')));
  expect(await (await openSocket(person)).closed).toEqual([overLimitCloseCode, 'tooManyOpen']);

  const [large, flooding] = sockets;
  // Compressed, it is far below the limit.
  large.socket.send(' '.repeat(100 * socketLimits.messageBytes));
  expect(await large.closed).toEqual([1009, '']);
  times(10 * socketLimits.messagesPerWindow, () => flooding.socket.send('PING'));
  expect(await flooding.closed).toEqual([overLimitCloseCode, 'tooManyRequests']);
  expect(await (await openSocket(person)).subscribe(1, 'tasks.mine')).toBe('started');
});

test('a person who floods the server is told to wait, and nobody else is', async () => {
  const [person, colleague] = [
    await beside.signedIn('operator'),
    await beside.signedIn('operator'),
  ];
  await Promise.all(times(maxCallsPerMinute - 1, () => beside.app.allowances.countCall(person.id)));

  await person.api.staff.me.query();
  await expect(person.api.staff.me.query()).rejects.toMatchObject(refusal('tooManyRequests'));
  expect((await putPhoto(beside, person, randomUUID(), await testPhoto())).status).toBe(429);
  await colleague.api.staff.me.query();
});

test('a socket that never sends its token is closed', async () => {
  expect(await silentSocket.closed).toEqual([overLimitCloseCode, 'signedOut']);
});

test('the server has lived through all of it', async () => {
  expect((await admin.api.staff.me.query()).id).toBe(admin.id);
});
