import { fileURLToPath } from 'node:url';
import { realPorts } from './adapters/index';
import { readSettings, serverSettings, type Config } from './config';
import { exitWithAdvice } from './core/advice';
import { createServer } from './server';

const finishRequestsMs = 10_000;
/** With the database away, a stop could wait for ever. Nothing unfinished has been acknowledged. */
const giveUpMs = 25_000;

try {
  const config: Config = {
    ...readSettings(serverSettings, process.env),
    tokenIssuer: 'fleet',
    webRoot: fileURLToPath(new URL('../../mobile/dist/web', import.meta.url)),
  };
  const { http } = await createServer(config, (db) => realPorts(config, db));
  await http.listen({ host: config.HOST, port: config.PORT });
  const stop = () => {
    setTimeout(() => http.server.closeAllConnections(), finishRequestsMs).unref();
    setTimeout(() => process.exit(1), giveUpMs).unref();
    void http.close();
  };
  process.once('SIGINT', stop).once('SIGTERM', stop);
} catch (error) {
  exitWithAdvice(error);
}
