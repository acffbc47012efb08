import { toAddress } from '@fleet/domain/address';
import { expect } from '@playwright/test';
import { FakeGeocoder } from '../fakes/geocoder';
import { test } from '../support/browser-test';
import { crewOf } from '../support/crew';
import { offset } from '../support/seeder';

const farPark = toAddress(offset({ north: 30_000 }), { name: 'Far Park', city: 'Sampletown' });
const geocoder = new FakeGeocoder([farPark]);
test.use({ serverOptions: { ports: { geocoder } } });

test('an address recentres the map, and a failed search says so', async ({
  server,
  page,
  open,
}) => {
  await open((await crewOf(server)).omar);
  await page.getByRole('searchbox').fill('far park');
  await page.getByRole('button', { name: 'Far Park' }).click();
  await expect(page.getByRole('img', { name: 'Far Park' })).toBeInViewport();

  geocoder.failing = true;
  await page.getByRole('searchbox').fill('mill street');
  await expect(page.getByText('Search unavailable')).toBeVisible();
});
