import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { apiClient } from '../support/api-client';
import { newDatabase } from '../support/template-database';

const cleanUps: (() => Promise<unknown>)[] = [];

/** For each file's own `afterAll`: test files share one load of this module. */
export async function cleanUpRuns() {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
}

/** Settings that keep a run away from the developer's own database, files and port. */
export async function privateSettings() {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'fleet-dev-test-'));
  cleanUps.push(() => rm(DATA_DIR, { recursive: true, force: true }));
  return { DATABASE_URL: await newDatabase({ migrated: false }), DATA_DIR, PORT: '0' };
}

/** Runs the dev entry point in a process of its own. */
export function runDev(args: string[], env: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/server/main.ts', ...args], {
    env: { ...process.env, ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));

  function stop(signal: NodeJS.Signals) {
    child.kill(signal);
    return ended;
  }
  cleanUps.push(() => stop('SIGTERM'));

  async function printed(pattern: RegExp) {
    while (!pattern.test(output)) {
      const hasEnded = await Promise.race([once(child.stdout, 'data').then(() => false), ended]);
      if (hasEnded && !pattern.test(output)) throw new Error(`The dev server ended:\n${output}`);
    }
    return pattern.exec(output);
  }
  return { ended, stop, printed };
}

export async function startDev(args: string[], env: Record<string, string>) {
  const dev = runDev(args, env);
  const [, url] = await dev.printed(/Ready at (\S+)\n/);
  const post = (path: string, body: unknown, headers = {}) =>
    fetch(url + path, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body: JSON.stringify(body),
    });

  return {
    ...dev,
    url,
    post,
    panelState: async () => (await (await fetch(`${url}/dev/panel/state`)).json()).result.data,
    async signIn(email: string) {
      const { token } = await (await post('/dev/session', { email })).json();
      return { token, ...apiClient(url, token) };
    },
  };
}

export async function allVehicles({ api }, cursor = undefined) {
  const { items, nextCursor } = await api.vehicles.list.query({ cursor });
  return nextCursor ? [...items, ...(await allVehicles({ api }, nextCursor))] : items;
}
