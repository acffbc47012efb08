import { subscribe } from 'node:diagnostics_channel';
import { sessionHours } from '@fleet/domain/staff';
import { startSession } from '@fleet/server/core/sessions';
import { appRouter } from '@fleet/server/router';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { offset } from '../../support/seeder';
import { startTestServer } from '../../support/test-server';
import { carriers, httpRoutes } from './http-routes';
import { procedures } from './procedures';
import { unitAtWork } from './unit-at-work';

const outsiders = ['operatorOutside', 'leadOutside'];

const rowsOf = (table, call) =>
  Object.entries(table).map(([name, [rule, inputFor]]) => ({ name, ...rule, inputFor, call }));

/** Lists come first, while the outsiders have changed nothing of their own. */
const rows = [...rowsOf(httpRoutes, callRoute), ...rowsOf(procedures, callProcedure)].sort(
  (a, b) => Number(!a.isFiltered) - Number(!b.isFiltered),
);

const servedRoutes = [];
const answersBefore = new Map();
const callers = {};
let server;
let home;

function callProcedure(name, { token }, input) {
  // A socket of its own, because the server may be closing one that it refused earlier.
  const { api, close } = server.client(token);
  const [path] = name.split(' ');
  const [router, procedure] = path.split('.');
  const { query, mutate, subscribe: follow } = api[router][procedure];
  const firstMessage = () =>
    new Promise((resolve, onError) => {
      const onData = (message) => {
        resolve(message);
        subscription.unsubscribe();
      };
      const subscription = follow(input, { onData, onError });
    });
  const calls = { query, mutation: mutate, subscription: firstMessage };
  return calls[appRouter._def.procedures[path]._def.type](input)
    .then(
      (answer) => ({ outcome: 'ok', answer }),
      (error) => ({ outcome: error.data?.refusal?.code ?? error.message }),
    )
    .finally(close);
}

async function callRoute(name, { token }, { path, body } = {}) {
  const [method, url] = name.split(' ');
  const headers = token && { authorization: `Bearer ${token}` };
  const response = await fetch(server.url + (path ?? url), { method, headers, body });
  if (response.ok) return { outcome: 'ok', answer: await response.text() };
  return { outcome: (await response.json()).refusal?.code ?? String(response.status) };
}

beforeAll(async () => {
  subscribe('fastify.initialization', ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => {
      for (const each of [method].flat()) if (each !== 'HEAD') servedRoutes.push(`${each} ${url}`);
    }),
  );
  const env = { METRICS_TOKEN: 'a-token-for-the-scraper' };
  server = await startTestServer({ env, webRoot: import.meta.dirname });

  const { unit: elsewhere } = await server.seed.district(offset({ east: 9000 }));
  callers.operatorOutside = await server.signedIn('operator', [elsewhere]);
  callers.leadOutside = await server.signedIn('lead', [elsewhere]);
  for (const who of outsiders) await callers[who].api.duty.set.mutate({ onDuty: true });
  for (const { name, call, inputFor } of rows.filter(({ isFiltered }) => isFiltered)) {
    for (const who of outsiders) {
      const { answer } = await call(name, callers[who], await inputFor?.(undefined, callers[who]));
      answersBefore.set(`${name} ${who}`, answer);
    }
  }

  home = await unitAtWork(server);
  const clock = { now: () => new Date(Date.now() - sessionHours * 3_600_000) };
  const old = await startSession({ ...server.app, clock }, home.admin);
  Object.assign(callers, {
    signedOut: server.client(),
    expired: { ...old, ...server.client(old.token) },
    deactivated: await server.signedIn('admin', [], { active: false }),
    operator: home.operator,
    lead: home.lead,
    admin: home.admin,
  });
});

afterAll(() => server.stop());

test('the tables name every procedure and route that production serves, and no other', () => {
  const paths = Object.keys(procedures).map((name) => name.split(' ')[0]);
  const routes = Object.keys(httpRoutes).map((name) => name.split(' ', 2).join(' '));
  expect(new Set(paths)).toEqual(new Set(Object.keys(appRouter._def.procedures)));
  expect(new Set([...routes, ...carriers])).toEqual(new Set(servedRoutes));
});

test.for(rows)('$name', async ({ name, outcomes, isFiltered, inputFor, call }) => {
  const got = {};
  const answers = {};
  let input;
  for (const [who, caller] of Object.entries(callers)) {
    input ??= await inputFor?.(home, caller);
    ({ outcome: got[who], answer: answers[who] } = await call(name, caller, input));
    // A refusal uses nothing up, so the next caller gets the same input if it can serve them.
    const isPersonal = inputFor?.length > 1 || input?.actionId;
    if (got[who] === 'ok' || isPersonal) input = undefined;
  }
  expect(got).toEqual(outcomes);

  if (!isFiltered) return;
  for (const who of Object.keys(callers).filter((each) => got[each] === 'ok')) {
    if (outsiders.includes(who))
      expect(answers[who], who).toEqual(answersBefore.get(`${name} ${who}`));
    else expect(answers[who], who).not.toEqual(answers.leadOutside);
  }
});
