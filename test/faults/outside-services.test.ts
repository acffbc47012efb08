import { mkdir, rename, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { faultMessage } from '@fleet/server/core/procedures';
import { expect, onTestFinished, test } from 'vitest';
import { openMailbox } from '../support/mailbox';
import { fetchPhoto } from '../support/photos';
import { refusal } from '../support/server-test';
import { tcpProxy } from '../support/tcp-proxy';
import { newCluster } from './cluster';
import { startLoad } from './load';

test('while the photo folder fails, reports wait on the phone', async () => {
  const cluster = await newCluster();
  const inData = (name: string) => join(cluster.env.DATA_DIR, name);
  async function mount(name: string) {
    await symlink(inData(name), inData('next'));
    await rename(inData('next'), inData('photos'));
  }
  await mkdir(inData('disk'));
  await writeFile(inData('no-folder'), '');
  await mount('disk');
  const server = await cluster.start();
  const load = await startLoad(cluster, server);
  const filed = () => cluster.rows('select id from photos where report_id is not null');
  await expect.poll(filed).not.toEqual([]);

  await mount('no-folder');
  await expect.poll(() => load.phone.queue.unsent[0]?.attempts).toBeGreaterThan(1);
  expect(load.phone.queue.unsent[0].kind).toBe('reports.create');
  const answer = await fetchPhoto(server, load.operator, (await filed())[0].id);
  expect([answer.status, await answer.json()]).toEqual([500, { message: faultMessage }]);
  await load.goOn();

  await mount('disk');
  await load.expectNothingLost();
});

test('while SMTP is down or silent, people are told that no e-mail went out', async () => {
  const mailbox = await openMailbox();
  const line = await tcpProxy({ host: '127.0.0.1', port: Number(new URL(mailbox.url).port) });
  onTestFinished(mailbox.close);
  onTestFinished(line.close);
  const cluster = await newCluster({ SMTP_URL: `smtp://127.0.0.1:${line.port}` });
  const server = await cluster.start();
  const load = await startLoad(cluster, server);
  const { staff, auth } = server.apiFor(await cluster.signedIn('admin'));
  const email = 'nur@fleet.example';

  line.cut();
  const nur = await staff.create.mutate({ email, displayName: 'Nur', role: 'admin', unitIds: [] });
  expect(nur.invitationSent).toBe(false);
  line.silence();
  await expect(auth.requestCode.mutate({ email })).rejects.toMatchObject(
    refusal('mailUnavailable'),
  );

  line.restore();
  await auth.requestCode.mutate({ email });
  expect(mailbox.mails).toHaveLength(1);
  await auth.beginEnrolment.mutate({ email, code: mailbox.codeFor(email) });
  await load.expectNothingLost();
});
