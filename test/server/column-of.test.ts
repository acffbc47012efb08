import { columnOf } from '@fleet/server/db/column-of';
import { expect } from 'vitest';
import { test } from '../support/server-test';

test('a column reaches PostgreSQL with every value exact', async ({ server }) => {
  async function sent(type, values) {
    const column = columnOf(values, type, (value) => value).as('value');
    return (await server.app.db.selectNoFrom(column).execute()).map(({ value }) => value);
  }

  for (const [type, values] of Object.entries({
    bigint: ['1', null, String(Number.MAX_SAFE_INTEGER)],
    boolean: [true, null, false],
    float8: [41.012345678901234, -179.999999, null, 5e-324],
    integer: [null, -180_000_000, 0],
    real: [18.3, null, 0],
    smallint: [0, 100, null],
    vehicle_status: ['in_use', null],
  })) {
    expect(await sent(type, values)).toEqual(values);
    expect(await sent(type, [])).toEqual([]);
  }

  const second = Array.from({ length: 1000 }, (_, ms) => Date.parse('2026-05-04T08:12:00Z') + ms);
  expect(await sent('timestamptz', [null, ...second])).toEqual([
    null,
    ...second.map((ms) => new Date(ms).toISOString()),
  ]);
});
