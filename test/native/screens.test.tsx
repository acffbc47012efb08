import { expect, test } from '@jest/globals';
import { city, openApp, routeFiles, see } from './support/app';

/** Who opens each route, and words that it shows only once its data has come. */
const screens: Record<string, [person: string | undefined, words: string | RegExp]> = {
  '/sign-in': [undefined, 'Sign in with passkey'],
  '/enrol': [undefined, 'E-mail me a code'],
  '/+not-found': ['omar', 'This page does not exist'],
  '/': ['omar', 'Nearest'],
  '/tasks': ['omar', /V1/],
  '/scan': ['omar', /Point/],
  '/route': ['omar', /2 .*tasks/],
  '/more': ['omar', 'Batches'],
  '/vehicles': ['omar', 'V3'],
  '/vehicles/[id]': ['omar', /Glide 3/],
  '/vehicles/[id]/report': ['omar', 'Brake'],
  '/reports': ['omar', /V3/],
  '/reports/[id]': ['omar', /Omar/],
  '/batches': ['lead', /Omar/],
  '/batches/new': ['lead', 'V5'],
  '/batches/[id]': ['omar', 'V2'],
  '/batches/[id]/add': ['lead', 'V5'],
  '/tasks/new': ['lead', 'What needs doing'],
  '/van': ['lead', 'V4'],
  '/van/scan': ['lead', /Type/],
  '/follow-up?view=out': ['lead', /V4/],
  '/rules': ['lead', /battery/i],
  '/shift': ['lead', /Pia/],
  '/files': ['admin', 'Vehicles'],
  '/files/[kind]': ['admin', /Choose/],
  '/stats': ['lead', 'Needs maintenance'],
  '/inbox': ['omar', /Leyla/],
  '/queue': ['omar', 'Everything is sent'],
  '/profile': ['omar', 'Omar'],
  '/units': ['admin', 'Unit 1'],
  '/zones': ['admin', 'Zone 2'],
  '/zones/new': ['admin', /Tap/],
  '/zones/[id]': ['admin', 'Zone 2'],
  '/admin/setup': ['admin', /steps done/],
  '/admin/staff': ['admin', 'Pia'],
  '/admin/audit': ['admin', /Harbour/],
  '/admin/vehicles': ['admin', /iot-V2/],
  '/admin/vehicles/new': ['admin', /Glide 3/],
  '/admin/vehicles/[id]': ['admin', /Retire/],
};

test('every route is listed here', () => {
  const routes = routeFiles
    .filter((file) => !file.endsWith('_layout.tsx'))
    .map((file) => `/${file.replace(/\(\w+\)\/|\/?index|\.tsx/g, '')}`);
  expect(
    Object.keys(screens)
      .map((route) => route.split('?')[0])
      .sort(),
  ).toEqual(routes.sort());
});

test.each(Object.entries(screens))('%s shows its content', async (route, [person, words]) => {
  const address = route.replace(/(\w+)\/\[\w+]/, (_, noun) => `${noun}/${city.ids[noun]}`);
  await openApp(address, person);
  expect(await see(words)).not.toEqual([]);
});
