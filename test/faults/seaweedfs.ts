import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort } from '@fleet/dev-server/free-port';
import { AwsClient } from 'aws4fetch';
import { expect, onTestFinished } from 'vitest';
import which from 'which';

/** A real S3 server on loopback, which checks signatures. `bucket` gives the settings for a new one. */
export async function startSeaweedFs() {
  const weed = await which('weed', { nothrow: true });
  if (!weed) throw new Error('This test needs SeaweedFS: put its `weed` program on PATH.');

  const folder = await mkdtemp(join(tmpdir(), 'fleet-s3-'));
  const [accessKey, secretKey] = ['fleet', randomBytes(30).toString('base64')];
  const identity = { name: 'fleet', credentials: [{ accessKey, secretKey }], actions: ['Admin'] };
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));
  const flags = {
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.peers': 'none',
    'master.volumeSizeLimitMB': 16,
    'volume.max': 50,
    'volume.minFreeSpace': 0,
    'filer.localSocket': join(folder, 'filer.sock'),
    s3: true,
    's3.config': join(folder, 's3.json'),
    's3.localSocket': join(folder, 's3.sock'),
    's3.port.iceberg': 0,
  };
  const ports = ['master', 'volume', 'filer', 's3'].flatMap((part) => [
    `${part}.port`,
    `${part}.port.grpc`,
  ]);
  await Promise.all(ports.map(async (name) => (flags[name] = await freePort(0, '127.0.0.1'))));

  const args = Object.entries(flags).map(([name, value]) => `-${name}=${value}`);
  const child = spawn(weed, ['-logtostderr', 'server', ...args], { cwd: folder, stdio: 'ignore' });
  const closed = once(child, 'close');
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await closed;
    await rm(folder, { recursive: true });
  });

  const s3 = new AwsClient({ accessKeyId: accessKey, secretAccessKey: secretKey, service: 's3' });
  return {
    child,
    async bucket(name: string) {
      const S3_URL = `http://127.0.0.1:${flags['s3.port']}/${name}`;
      await expect.poll(async () => (await s3.fetch(S3_URL, { method: 'PUT' })).status).toBe(200);
      return { S3_URL, S3_ACCESS_KEY_ID: accessKey, S3_SECRET_ACCESS_KEY: secretKey };
    },
  };
}
