import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { freePort } from '@fleet/dev-server/free-port';
import { testEnv } from './test-server';

/** One process, with no wrapper around it, so that a signal reaches the program itself. */
const nodeArguments = (entryPoint: string) => ['--import', 'tsx', `apps/server/src/${entryPoint}`];

/**
 * Runs the production entry point in a process of its own, and waits until it answers. Pass one
 * process's `env` to the next to restart it, or that with `PORT: ''` for a second server beside it.
 */
export async function startServerProcess(
  settings: Record<string, string> = {},
  program = nodeArguments('main.ts'),
) {
  const PORT = settings.PORT || String(await freePort(0, '127.0.0.1'));
  const env = await testEnv({ PUBLIC_URL: `http://localhost:${PORT}`, ...settings, PORT });
  const url = `http://127.0.0.1:${PORT}`;
  const child = spawn(process.execPath, program, {
    env: { ...process.env, ...env },
  });
  const closed = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));

  const isRunning = () => child.exitCode === null && child.signalCode === null;
  while (!(await fetch(`${url}/healthz`).catch(() => false))) {
    if (!isRunning()) throw new Error(`The server did not start:\n${output}`);
    await sleep(100);
  }

  async function kill(signal: NodeJS.Signals) {
    child.kill(signal);
    await closed;
  }

  return {
    url,
    env,
    child,
    isRunning,
    output: () => output,
    /** Leaves the data folder for the next process. */
    kill,
    async stop() {
      await kill('SIGKILL');
      if (!settings.DATA_DIR) await rm(env.DATA_DIR, { recursive: true, force: true });
    },
  };
}

/** Runs the `fleet` command line to its end. */
export function runFleet(args: string[], env: Record<string, string>) {
  return new Promise<{ exitCode: number; stdout: string; stderr: string }>((resolve) => {
    const child = execFile(
      process.execPath,
      [...nodeArguments('cli.ts'), ...args],
      { env: { ...process.env, ...env } },
      (_error, stdout, stderr) => resolve({ exitCode: child.exitCode, stdout, stderr }),
    );
  });
}
