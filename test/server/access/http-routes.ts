import { randomUUID } from 'node:crypto';
import { testPhoto } from '../../support/photos';
import { admins, everyoneGets, filteredFor, leadsInScope, staff, staffInScope } from './rules';

const anyone = everyoneGets('ok');
/** These have secrets of their own, for which no session stands in. */
const noSession = everyoneGets('401');

const photo =
  (suffix) =>
  async ({ report }) => ({ path: `/photos/${(await report()).photoIds[0]}${suffix}` });
const upload = async () => ({
  path: `/photos/${randomUUID()}`,
  body: new Blob([await testPhoto()], { type: 'image/jpeg' }),
});
const zoneFile = ({ unitId, shape }) => ({
  path: `/imports/zones?options=${JSON.stringify({ unitId })}`,
  body: JSON.stringify(shape()),
});

/** Who may call each route, and its `path` and `body` where it needs them. */
export const httpRoutes = {
  // This folder stands in for the web app's.
  'GET /*': [anyone, () => ({ path: '/rules.ts' })],
  'GET /.well-known/apple-app-site-association': [anyone],
  'GET /.well-known/assetlinks.json': [anyone],
  'GET /exports/reports': [filteredFor(staff)],
  'GET /exports/tasks': [filteredFor(staff)],
  'GET /exports/vehicles': [filteredFor(staff)],
  'GET /exports/zones': [filteredFor(staff)],
  'GET /healthz': [anyone],
  'GET /metrics': [noSession],
  'GET /photos/:id': [staffInScope, photo('')],
  'GET /photos/:id/thumbnail': [staffInScope, photo('/thumbnail')],
  'GET /readyz': [anyone],
  'POST /imports/staff': [admins, () => ({ body: 'email,name,role\nida@fleet.example,Ida,lead' })],
  'POST /imports/vehicles': [admins, () => ({ body: 'code,device,type,model\nK7,k7,scooter,S' })],
  'POST /imports/zones': [leadsInScope, zoneFile],
  'POST /telemetry': [noSession],
  'PUT /photos/:id': [staff, upload],
};

/** These only carry the procedures. */
export const carriers = ['GET /trpc', 'GET /trpc/:path', 'POST /trpc/:path'];
