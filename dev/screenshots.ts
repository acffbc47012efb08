/** Takes the README's pictures of the built app, in a Sampletown of their own. */
import { spawn } from 'node:child_process';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { scooterPhoto } from '@fleet/dev-server/city/scooter-photo';
import { databaseUrl, dropDatabase } from '@fleet/dev-server/databases';
import { chromium, type Browser, type BrowserContextOptions, type Page } from '@playwright/test';
import QRCode from 'qrcode';
import sharp from 'sharp';
import { apiClient } from '../test/support/api-client';
import { openAs } from '../test/support/browser-test';
import { chromiumOptions, desk, phone } from '../test/support/chromium';
import { keysOf, press } from '../test/support/keys';
import { centre } from '../test/support/seeder';
import exportWebApp from '../test/support/web-export';

const folder = 'docs/screenshots';
const database = 'fleet_screenshots';
/** A map says nothing to the page when it has drawn its last label. */
const drawingMs = 6000;

async function signIn(url: string, name: string) {
  const response = await fetch(`${url}/dev/session`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email: `${name}@fleet.example` }),
  });
  const { token } = await response.json();
  return { token, ...apiClient(url, token) };
}

const newPage = (browser: Browser, options: BrowserContextOptions) =>
  browser.newPage({
    locale: 'en-IE',
    geolocation: { latitude: centre.lat, longitude: centre.lon },
    permissions: ['geolocation', 'camera'],
    ...options,
  });

async function shoot(page: Page, name: string, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await page.mouse.move(0, 0);
  await page.waitForTimeout(drawingMs);
  const path = join(folder, `${name}.webp`);
  const { size } = await sharp(await page.screenshot())
    .webp({ quality: 75, effort: 6 })
    .toFile(path);
  console.log(`${path}: ${Math.round(size / 1000)} KB`);
}

/** Motion JPEG for Chromium's camera: a scooter's stem, with each sticker on it for 3 s. */
async function filmOf(codes: string[]) {
  const stem = await scooterPhoto('lights', 'closeUp');
  const frames = [];
  for (const code of codes) {
    const sticker = await QRCode.toBuffer(`https://go.fleet.example/v/${code}`, {
      scale: 4,
      margin: 2,
    });
    const frame = await sharp(stem)
      .resize(640)
      .composite([{ input: sticker, left: 255, top: 160 }])
      .toBuffer();
    // The last stays in view until the picture is taken.
    frames.push(...Array(code === codes.at(-1) ? 900 : 90).fill(frame));
  }
  return frames;
}

async function shootOperator(browser: Browser, url: string, filmPath: string) {
  const omar = await signIn(url, 'omar');
  const batches = await omar.api.batches.active.query();
  const batch = batches.find(({ type }) => type === 'charging');
  const stops = batch.items.filter(({ state }) => state === 'pending').slice(0, 3);
  await writeFile(filmPath, await filmOf(stops.map(({ qrCode }) => qrCode)));
  const page = await newPage(browser, { viewport: phone, deviceScaleFactor: 2 });

  await openAs(page, { url }, omar);
  await page.getByRole('region', { name: 'Fleet map' }).waitFor();
  await shoot(page, 'map', 'light');

  await page.goto(`${url}/scan?mode=bulk`);
  await keysOf(page)(`Remove ${stops.at(-1).qrCode}`).waitFor();
  await shoot(page, 'scan', 'dark');

  await page.goto(`${url}/route?batch=${batch.id}`);
  await keysOf(page)('Navigate').waitFor();
  await shoot(page, 'route', 'light');

  await page.goto(`${url}/vehicles/${stops[0].vehicleId}`);
  await shoot(page, 'vehicle', 'dark');
  await page.close();
}

async function shootLead(browser: Browser, url: string) {
  const page = await newPage(browser, { viewport: desk });
  await openAs(page, { url }, await signIn(url, 'lena'), '/shift');
  await press(page, 'Plan routes');
  await keysOf(page)('Publish').waitFor();
  await shoot(page, 'shift', 'light');
}

async function addressIn(output: NodeJS.ReadableStream) {
  for await (const line of createInterface(output)) {
    const [, url] = line.split('Ready at ');
    if (url) return url;
  }
  throw new Error('The dev server did not start.');
}

exportWebApp();
await mkdir(folder, { recursive: true });
const scratch = await mkdtemp(join(tmpdir(), 'fleet-screenshots-'));
const filmPath = join(scratch, 'camera.mjpeg');
const browser = await chromium.launch(
  chromiumOptions([`--use-file-for-fake-video-capture=${filmPath}`]),
);
const server = spawn(process.execPath, ['--import', 'tsx', 'dev/server/main.ts', '--built'], {
  env: { ...process.env, DATABASE_URL: databaseUrl(database), DATA_DIR: scratch, PORT: '0' },
  stdio: ['ignore', 'pipe', 'inherit'],
});
try {
  const url = await addressIn(server.stdout);
  await shootOperator(browser, url, filmPath);
  await shootLead(browser, url);
} finally {
  server.kill();
  await browser.close();
  await dropDatabase(database);
  await rm(scratch, { recursive: true });
}
