import { randomUUID } from 'node:crypto';
import { issueCode } from '@fleet/server/features/auth/codes';
import { Authenticator } from '../../support/authenticator';
import { uploadedPhotos } from '../../support/photos';
import { centre } from '../../support/seeder';
import { action } from '../../support/server-test';
import {
  admins,
  everyoneGets,
  filteredFor,
  itsOwner,
  leads,
  leadsInScope,
  publishers,
  scanners,
  staff,
  staffInScope,
} from './rules';

const anyone = everyoneGets('ok');

const given = (input) => () => input;
const fresh =
  (thing, fields = {}) =>
  async (home) => ({ id: (await home[thing]()).id, ...fields });
const theVehicle =
  (fields = {}) =>
  ({ vehicleId }) => ({ id: vehicleId, ...fields });
const theUnit =
  (fields = {}) =>
  ({ unitId }) => ({ unitId, ...fields });
const queued =
  (fields, state = {}) =>
  async (home) => ({ ...action(), vehicleId: (await home.vehicle(state)).id, ...fields });

async function emailedCode({ server, person }) {
  const { id, email } = await person();
  return { email, code: await issueCode(server.app, id) };
}

async function firstPasskey(home, { api }, device = new Authenticator()) {
  const proof = await emailedCode(home);
  return { ...proof, ...device.create(await api.auth.beginEnrolment.mutate(proof)) };
}

async function enrolled(home, caller, device = new Authenticator()) {
  const { email, ...passkey } = await firstPasskey(home, caller, device);
  await caller.api.auth.finishEnrolment.mutate(passkey);
  return { email };
}

async function passkeyProof(home, caller) {
  const device = new Authenticator();
  return device.get(await caller.api.auth.beginSignIn.mutate(await enrolled(home, caller, device)));
}

async function operatorsPasskey({ operator, newPasskey }) {
  return operator.api.auth.finishAddPasskey.mutate(await newPasskey(operator));
}

async function newReport(home, caller) {
  const photoIds = await uploadedPhotos(home.server, caller);
  return queued({ category: 'tyre', severity: 'low', photoIds })(home);
}

/** A caller with no session cannot go on duty, and gets the input all the same. */
const onDuty = (inputFor) => async (home, caller) => {
  await caller.api.duty.set.mutate({ onDuty: true }).catch(() => undefined);
  return inputFor(home, caller.id);
};

const newVehicleIds = async ({ vehicle }) => ({ vehicleIds: [(await vehicle()).id] });
const newBatch = async (home) => ({
  type: 'charging',
  unitId: home.unitId,
  ...(await newVehicleIds(home)),
});
const batchAddition = async (home) => ({ ...(await home.batch()), ...(await newVehicleIds(home)) });
const draft = ({ batch }) => batch({ draft: true });
const itemDone = async ({ batch }) => ({ ...action(), ...(await batch()).items[0], state: 'done' });
const taskAccepted = async ({ task }) => ({ ...action(), ...(await task()), status: 'accepted' });
const newTask = async ({ vehicle }) => ({ vehicleId: (await vehicle()).id, type: 'repair' });
const resolvedReport = async ({ lead, report }) => lead.api.reports.resolve.mutate(await report());
const operatorsRoute = ({ operator, route }) => operator.api.routes.plan.mutate(route());
const ownShift = (_, staffId) => ({
  types: ['charge'],
  crews: [{ staffId, capacity: 1 }],
  takeOver: true,
});
const plannedShift = async ({ task }, staffId) => ({
  routes: [{ staffId, tasks: [await task()] }],
});
const alarm = ({ vehicleId }) => ({ kind: 'alarm', vehicleIds: [vehicleId] });
const newStaff = ({ unique }) => ({
  email: `${unique()}@fleet.example`,
  displayName: 'New',
  role: 'lead',
  unitIds: [],
});
const newVehicle = ({ unique }) => ({
  qrCode: unique(),
  iotDeviceId: unique(),
  type: 'scooter',
  model: 'Glide 3',
});
const newZone = ({ unitId, shape }) => ({ name: 'New', unitId, geometry: shape() });
const repairRule = theUnit({ type: 'repair', enabled: false });
const anHour = { from: '2026-05-04T08:00:00Z', to: '2026-05-04T09:00:00Z' };

/** Who may call each procedure, and an input that names things of the unit. */
export const procedures = {
  'audit.list': [admins],
  'auth.beginAddPasskey': [staff],
  'auth.beginEnrolment': [anyone, emailedCode],
  'auth.beginSignIn': [anyone, enrolled],
  'auth.finishAddPasskey': [staff, (home, caller) => home.newPasskey(caller).catch(() => ({}))],
  'auth.finishEnrolment': [anyone, firstPasskey],
  'auth.finishSignIn': [anyone, passkeyProof],
  'auth.passkeys': [filteredFor(staff)],
  'auth.removePasskey': [itsOwner, operatorsPasskey],
  'auth.requestCode': [anyone, ({ person }) => person()],
  'batches.activate': [leadsInScope, draft],
  'batches.active': [filteredFor(staff)],
  'batches.addVehicles': [leadsInScope, batchAddition],
  'batches.assign': [leadsInScope, fresh('batch', { assigneeId: null })],
  'batches.cancel': [leadsInScope, fresh('batch')],
  'batches.create': [leadsInScope, newBatch],
  'batches.get': [staffInScope, fresh('batch')],
  'batches.list': [filteredFor(staff)],
  'batches.removeVehicle': [
    leadsInScope,
    (home) => draft(home).then(({ id, items }) => ({ ...items[0], id })),
  ],
  'batches.setDue': [leadsInScope, fresh('batch', { dueAt: null })],
  'batchItems.update': [staffInScope, itemDone],
  'commands.get': [staffInScope, (home) => home.colleague.api.commands.send.mutate(alarm(home))],
  'commands.send': [staffInScope, alarm],
  'devices.unregistered': [admins],
  'duty.mine': [staff],
  'duty.set': [staff, given({ onDuty: false })],
  'duty.sharePosition': [staff, onDuty(given(centre))],
  'duty.team': [filteredFor(leads)],
  'geocoder.reverse': [staff, given(centre)],
  'geocoder.search': [staff, given({ q: 'Sample Street' })],
  'live.changes': [staff],
  'notifications.list': [filteredFor(staff)],
  'notifications.markRead': [staff, given({ upToId: '1' })],
  'reports.create': [staffInScope, newReport],
  'reports.get': [staffInScope, fresh('report')],
  'reports.list': [filteredFor(staff)],
  'reports.reopen': [staffInScope, resolvedReport],
  'reports.reservePhotos': [staff, given({ photoIds: [randomUUID()] })],
  'reports.resolve': [staffInScope, fresh('report')],
  'reports.start': [staffInScope, fresh('report')],
  'routes.get': [itsOwner, operatorsRoute],
  'routes.plan': [staffInScope, ({ route }) => route()],
  'rules.list': [leadsInScope, theUnit()],
  'rules.outage': [staff],
  'rules.preview': [leadsInScope, repairRule],
  'rules.selfClosed': [leadsInScope, theUnit()],
  'rules.set': [leadsInScope, repairRule],
  'searches.list': [filteredFor(staff)],
  'searches.log': [staffInScope, queued({ found: false })],
  'settings.get': [staff],
  'shift.plan': [filteredFor(leads), onDuty(ownShift)],
  'shift.publish': [publishers, onDuty(plannedShift)],
  'shift.work': [filteredFor(leads)],
  'staff.create': [admins, newStaff],
  'staff.inviteAgain': [admins, fresh('person')],
  'staff.list': [filteredFor(staff)],
  'staff.me': [filteredFor(staff)],
  'staff.resetPasskeys': [admins, fresh('person')],
  'staff.unenrolled': [admins],
  'staff.update': [leadsInScope, fresh('person', { unitIds: [] })],
  'stats.byUnit': [filteredFor(staff)],
  'stats.byUnit of the unit': [staffInScope, theUnit()],
  'tasks.assign': [leadsInScope, fresh('task', { assigneeId: null })],
  'tasks.cancel': [leadsInScope, fresh('task')],
  'tasks.create': [leadsInScope, newTask],
  'tasks.list': [filteredFor(staff)],
  'tasks.list done today': [filteredFor(staff), given({ doneToday: true })],
  'tasks.mine': [filteredFor(staff)],
  'tasks.setDue': [leadsInScope, fresh('task', { dueAt: null })],
  'tasks.swaps': [filteredFor(staff)],
  'tasks.update': [staffInScope, taskAccepted],
  'units.create': [leadsInScope, ({ unitId }) => ({ name: 'New', parentUnitId: unitId })],
  'units.delete': [leadsInScope, fresh('subunit')],
  'units.list': [filteredFor(staff)],
  'units.update': [leadsInScope, fresh('subunit', { name: 'Renamed' })],
  'vehicles.byCode': [scanners, given({ code: 'V1' })],
  'vehicles.correct': [admins, fresh('vehicle', { type: 'bicycle' })],
  'vehicles.get': [staffInScope, theVehicle()],
  'vehicles.history': [staffInScope, theVehicle(anHour)],
  'vehicles.inViewport': [filteredFor(staff)],
  'vehicles.list': [filteredFor(staff)],
  'vehicles.models': [admins],
  'vehicles.move': [staffInScope, queued({ to: 'van' }, { status: 'collected' })],
  'vehicles.nearest': [filteredFor(staff), given(centre)],
  'vehicles.refocus': [itsOwner, ({ watchId }) => ({ watchId })],
  'vehicles.register': [admins, newVehicle],
  'vehicles.retire': [admins, fresh('vehicle')],
  'vehicles.riderPlatform': [staffInScope, theVehicle()],
  'vehicles.setModelRange': [admins, given({ name: 'Glide 3', fullRangeKm: 50 })],
  'vehicles.setStatus': [staffInScope, queued({ status: 'to_collect' })],
  'vehicles.statusChanges': [staffInScope, theVehicle()],
  'vehicles.stillOut': [filteredFor(leads)],
  'vehicles.timeline': [staffInScope, theVehicle()],
  'zones.create': [leadsInScope, newZone],
  'zones.delete': [leadsInScope, fresh('zone')],
  'zones.list': [filteredFor(staff)],
  'zones.stamp': [filteredFor(staff)],
  'zones.update': [leadsInScope, fresh('zone', { name: 'Renamed' })],
  // Last, because it ends every caller's session.
  'auth.signOut': [staff],
};
