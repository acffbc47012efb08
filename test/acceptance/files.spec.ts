import { text } from 'node:stream/consumers';
import { expect } from '@playwright/test';
import { test } from '../support/browser-test';
import { crewOf } from '../support/crew';
import { geoJson, workbook } from '../support/files';
import { chooseFile, press } from '../support/keys';
import { offset, square } from '../support/seeder';

test('an admin matches the columns of a workbook, sees what is left out, and imports the rest', async ({
  server,
  page,
  open,
}) => {
  await server.seed.unit({ name: 'North' });
  const south = await server.seed.unit({ name: 'South' });
  const admin = await server.signedIn('admin');
  await open(admin, '/admin/staff');
  await press(page, 'Import staff');

  await chooseFile(
    page,
    'team.csv',
    Buffer.from('email,name,role\na@b.example,Jörg,lead', 'latin1'),
  );
  await expect(page.getByText('Save it again as UTF-8')).toBeVisible();

  const Team = [
    ['Night shift'],
    ['Ad Soyad', 'E-mail', 'Role'],
    ['Omar Kaya', 'omar@fleet.example', 'Field operator'],
    ['Pia Roth', 'pia@fleet.example', 'Driver'],
  ];
  await chooseFile(page, 'team.xlsx', workbook({ Team }));
  await page.getByRole('button', { name: /^Name/ }).click();
  await page.getByRole('radio', { name: 'Ad Soyad' }).click();
  await expect(page.getByText('Row 4 · pia@fleet.example')).toBeVisible();
  await expect(page.getByText('Role: “Driver” is not known')).toBeVisible();
  await page.getByRole('button', { name: 'No unit' }).click();
  await page.getByRole('radio', { name: 'South' }).click();
  await expect(page.getByText('Omar Kaya · South')).toBeVisible();
  expect(await admin.api.staff.list.query()).toHaveLength(1);

  await press(page, 'Import 1 person');
  await expect(page.getByText('Import finished')).toBeVisible();
  await press(page, 'Done');
  await expect(page.getByRole('button', { name: 'Omar Kaya' })).toContainText(south.name);
  expect(server.app.mailer.sent).toMatchObject([{ to: 'omar@fleet.example' }]);
});

test('a lead is warned of swapped axes, imports the right file, and exports it', async ({
  server,
  page,
  open,
}) => {
  const { lead } = await crewOf(server);
  const harbour = square(offset({ east: 5000 }));
  const swapped = {
    ...harbour,
    coordinates: [harbour.coordinates[0].map((corner) => corner.toReversed())],
  };
  await open(lead, '/more');
  await page.getByText('Import & export').click();
  await page.getByRole('button', { name: /^Zones GeoJSON/ }).click();

  await chooseFile(page, 'zones.geojson', geoJson(['Harbour', swapped]));
  await expect(
    page.getByText(/km from your fleet. Latitude and longitude look swapped/),
  ).toBeVisible();
  await expect(page.getByText('Your fleet', { exact: true })).toBeInViewport();

  await chooseFile(page, 'zones.geojson', geoJson(['Harbour', harbour]));
  await expect(page.getByText('Far from your fleet')).toBeHidden();
  await expect(page.getByRole('region', { name: 'Zones in the file' })).toBeVisible();
  await press(page, 'Import 1 zone');
  await press(page, 'Done');

  const [saved] = await Promise.all([page.waitForEvent('download'), press(page, 'Export zones')]);
  expect(saved.suggestedFilename()).toMatch(/^zones-[\d-]{10}\.geojson$/);
  const { features } = JSON.parse(await text(await saved.createReadStream()));
  expect(features[1]).toMatchObject({ properties: { name: 'Harbour' }, geometry: harbour });
});
