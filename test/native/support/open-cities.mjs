import { fork } from 'node:child_process';
import process from 'node:process';

/** Jest cannot load the server, so it runs in a process of its own, which ends with this one. */
export default async function openCities() {
  const servers = fork('test/native/support/cities.ts', { execArgv: ['--import', 'tsx'] });
  const cities = await new Promise((resolve, reject) => {
    servers.once('message', resolve);
    servers.once('exit', () => reject(new Error('The server did not start.')));
  });
  process.env.FLEET_TEST_CITIES = JSON.stringify(cities);
  servers.unref();
  servers.channel.unref();
}
