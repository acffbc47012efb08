import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { distanceM } from '@fleet/domain/geo';
import { decodeLine, joinLegs } from '@fleet/domain/route';
import { canBuildTiles } from '@fleet/server/features/routes/build-tiles';
import { importArea } from '@fleet/server/features/routes/import-area';
import { describe, expect } from 'vitest';
import { corner, fileOn, riverTown } from '../support/river-town';
import { runFleet } from '../support/server-process';
import { test } from '../support/server-test';

async function load(server, content = riverTown(), name = 'town.osm') {
  const file = await fileOn(server, name, content);
  return importArea({ db: server.app.db, dataDir: server.env.DATA_DIR }, file);
}

async function way({ app }, from, to, mode = 'van') {
  const [{ leg }] = await app.routePlanner.plan(from, [to], { mode });
  return leg;
}

const acrossTheRiver = (server, mode = 'van') => way(server, corner(7, 0), corner(8, 0), mode);
const about = (metres: number) => expect.closeTo(metres, -2);

describe.runIf(await canBuildTiles())('on imported roads', () => {
  test('each travel mode takes the streets and bridges that it may', async ({ server }) => {
    await load(server);

    const byVan = await acrossTheRiver(server);
    expect(byVan).toMatchObject({ distanceM: about(2100), estimated: false });
    expect(decodeLine(byVan.polyline).some((point) => distanceM(point, corner(7, 10)) < 5)).toBe(
      true,
    );
    expect(await acrossTheRiver(server, 'foot')).toMatchObject({
      distanceM: about(100),
      estimated: false,
    });
    expect(await way(server, corner(1, 1), corner(5, 1), 'bicycle')).toMatchObject({
      distanceM: about(400),
      estimated: false,
    });
    expect((await way(server, corner(0, 2), corner(0, 6))).distanceM).toEqual(about(400));
    expect((await way(server, corner(0, 6), corner(0, 2))).distanceM).toEqual(about(600));
  });

  test('25 stops on both banks are ordered to cross the river once', async ({ server }) => {
    await load(server);
    const columns = Array.from({ length: 25 }, (_, index) => 6 + (index % 4));
    const stops = columns.map((x, index) => corner(x, 0.5 + (index >> 2)));
    const plan = await server.app.routePlanner.plan(corner(5, 0), stops);

    const banks = plan.map(({ stop }) => (columns[stop] < 8 ? 'w' : 'e')).join('');
    expect(banks).toBe('w'.repeat(13) + 'e'.repeat(12));
    expect(joinLegs(plan.map(({ leg }) => leg)).estimated).toBe(false);
  });

  test('a stop off the road, or out of reach, costs only its own leg', async ({ server }) => {
    await load(server);
    const [inAField, onTheIsland, farAway] = [corner(3, -3), corner(40, 5), corner(90, 5)];
    const stops = [farAway, corner(14, 9), inAField, onTheIsland, corner(1, 0), corner(6, 5)];
    const plan = await server.app.routePlanner.plan(corner(0, 0), stops);

    expect(plan.map(({ stop, leg }) => `${stop}${leg.estimated ? ' estimated' : ''}`)).toEqual([
      '4',
      '2 estimated',
      '5',
      '1',
      '3 estimated',
      '0 estimated',
    ]);
    expect(plan[1].leg.distanceM).toEqual(about(500));
    expect(plan[5].leg.distanceM).toEqual(about(5000));
  });

  test('a running server takes up each new import, and a bad file changes nothing', async ({
    server,
  }) => {
    expect((await acrossTheRiver(server)).estimated).toBe(true);
    for (const bridgeY of [10, 5, 2]) {
      await load(server, riverTown({ bridgeY }));
      expect((await acrossTheRiver(server)).distanceM).toEqual(about(200 * bridgeY + 100));
    }

    const lines = riverTown().split('\n');
    const unsorted = [...lines.slice(0, 2), ...lines.slice(2, -1).reverse(), lines.at(-1)].join(
      '\n',
    );
    const badFiles = [
      ['roads.geojson', '{}', 'notAnOsmFile'],
      ['cut.osm', riverTown().slice(0, -200), 'damagedOsmFile'],
      ['empty.osm.pbf', '', 'damagedOsmFile'],
      ['page.osm.pbf', '<html>Not found</html>', 'damagedOsmFile'],
      ['noise.osm.pbf', Buffer.from([0, 0, 0, 2, 255, 255, 255, 255]), 'damagedOsmFile'],
      ['sea.osm', '<osm><node id="1" lat="1" lon="1"/></osm>', 'areaWithoutRoads'],
      ['unsorted.osm', unsorted, 'roadsNotBuilt'],
    ];
    for (const [name, content, code] of badFiles) {
      expect(await load(server, content, name), name).toMatchObject({ code });
    }
    expect((await acrossTheRiver(server)).distanceM).toEqual(about(500));
    // The pointer, the tiles in use, and those before them.
    expect(await readdir(join(server.env.DATA_DIR, 'roads'))).toHaveLength(3);
  });

  test('fleet import area loads roads and addresses, but not on a dry run', async ({ server }) => {
    const args = ['import', 'area', await fileOn(server, 'TOWN.OSM', riverTown())];
    const { DATABASE_URL, DATA_DIR } = server.env;
    const find = async (q) => {
      const [lon, lat] = (await server.app.geocoder.search(q))[0].geometry.coordinates;
      return { lat, lon };
    };

    const dryRun = await runFleet([...args, '--dry-run'], { DATABASE_URL, DATA_DIR });
    expect(dryRun.stdout).toContain('Nothing was changed');
    expect((await acrossTheRiver(server)).estimated).toBe(true);

    expect(await runFleet(args, { DATABASE_URL, DATA_DIR })).toMatchObject({
      exitCode: 0,
      stdout: 'Roads: 41.\nAddresses: 5 added, 0 unchanged, 0 refused.\n',
    });
    expect((await acrossTheRiver(server)).estimated).toBe(false);
    expect(await find('mill st 7')).toEqual(corner(2.5, 2.1));
    expect(distanceM(await find('mill st 9'), corner(4.5, 4.5))).toBeLessThan(1);
    expect(distanceM(await find('heron & reed'), corner(10.5, 6.5))).toBeLessThan(1);
  });
});
